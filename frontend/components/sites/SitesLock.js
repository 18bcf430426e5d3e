import LockedFeature from '@/components/premium/LockedFeature';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

/** Replaces the list of sites and the editor on the free plan. */
export default function SitesLock() {
  return (
    <Screen isNarrow>
      <ScreenHeader hasBackButton title="Sites" />
      <LockedFeature
        title="Run each location as one"
        message="Premium groups machines by site, each with its own electricity price and currency. Sites you already saved are kept."
      />
    </Screen>
  );
}
