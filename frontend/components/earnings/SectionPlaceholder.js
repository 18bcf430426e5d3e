import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Inset from '@/components/ui/Inset';
import SkeletonBar from '@/components/ui/SkeletonBar';
import { layout } from '@/styles/layout';

/**
 * Fills a card's body while its data is absent: a skeleton, or `failureText` after an error.
 * @param {{ error: Error | null, failureText: string, height: number }} props
 */
export default function SectionPlaceholder({ error, failureText, height }) {
  if (!error) {
    return (
      <View role="progressbar" aria-label="Loading">
        <SkeletonBar height={height} />
      </View>
    );
  }
  return (
    <Inset style={[layout.centered, styles.failure]}>
      <AppText variant="caption" isCentered>
        {failureText}
      </AppText>
    </Inset>
  );
}

const styles = StyleSheet.create({ failure: { minHeight: 64 } });
