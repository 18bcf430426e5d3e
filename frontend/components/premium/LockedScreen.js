import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import LockedFeature from './LockedFeature';

/**
 * Replaces a whole Premium screen on the free plan. Further props go to `LockedFeature`.
 * @param {{ screenTitle: string, title: string, message: string }} props
 */
export default function LockedScreen({ screenTitle, ...featureProps }) {
  return (
    <Screen isNarrow>
      <ScreenHeader hasBackButton title={screenTitle} />
      <LockedFeature {...featureProps} />
    </Screen>
  );
}
