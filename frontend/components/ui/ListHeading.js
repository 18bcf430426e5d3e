import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_SIZE, space } from '@/styles/tokens';
import AppText from './AppText';
import TextButton from './TextButton';

/**
 * The uppercase heading above a list, with an optional text button on the right.
 * @param {{ title: string, action?: { label: string, onPress: () => void } | false }} props
 */
export default function ListHeading({ title, action }) {
  return (
    <View style={[layout.spread, styles.heading]}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: space.xs,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
