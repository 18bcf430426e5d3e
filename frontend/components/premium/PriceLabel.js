import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import SkeletonBar from '@/components/ui/SkeletonBar';
import { layout } from '@/styles/layout';
import { textStyles } from '@/styles/tokens';

/**
 * The monthly price and its renewal terms. `price` is undefined while it loads.
 * @param {{ price: string | undefined }} props
 */
export default function PriceLabel({ price }) {
  return (
    <View style={layout.centered}>
      {price ? (
        <AppText variant="hero" isCentered>
          {price}
          <AppText variant="label" color="secondaryText" style={styles.period}>
            {' a month'}
          </AppText>
        </AppText>
      ) : (
        <View accessible role="progressbar" aria-label="Loading the price" style={styles.skeleton}>
          <SkeletonBar width={170} height={30} />
        </View>
      )}
      <AppText variant="caption" isCentered>
        Renews automatically each month. Cancel at any time.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  period: { letterSpacing: 0 },
  skeleton: { height: textStyles.hero.lineHeight, justifyContent: 'center' },
});
