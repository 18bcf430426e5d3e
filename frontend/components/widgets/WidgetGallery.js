import { MINUTE_MS } from '@rackyield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { space } from '@/styles/tokens';
import { useWidgetSnapshot } from '@/hooks/widgets/useWidgetSnapshot';
import WidgetPreview from './WidgetPreview';

const MAX_WIDTH = 364;
const GAP = space.lg;

/** Every widget with the user's current data, in the proportions of a home screen. */
export default function WidgetGallery() {
  const currentTime = useCurrentTime(MINUTE_MS);
  const snapshot = useWidgetSnapshot(currentTime);
  const [width, setWidth] = useState(MAX_WIDTH);
  const side = Math.floor((width - GAP) / 2);
  const previews = [
    { kind: 'fleet', caption: 'Fleet', dimensions: { width, height: side } },
    { kind: 'small', caption: 'Small', dimensions: { width: side, height: side } },
    { kind: 'earnings', caption: 'Earnings', dimensions: { width: side, height: side } },
    { kind: 'medium', caption: 'Medium', dimensions: { width, height: side } },
    { kind: 'large', caption: 'Large', dimensions: { width, height: width * 0.94 } },
  ];
  return (
    <View
      style={styles.gallery}
      // A screen that is covered or not yet laid out can measure 0.
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || MAX_WIDTH)}
    >
      {previews.map((preview) => (
        <WidgetPreview
          key={preview.kind}
          {...preview}
          snapshot={snapshot}
          currentTime={currentTime}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
});
