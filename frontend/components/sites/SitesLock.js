import LockedScreen from '@/components/premium/LockedScreen';

/** Replaces the list of sites and the editor on the free plan. */
export default function SitesLock() {
  return (
    <LockedScreen
      screenTitle="Sites"
      title="Run each location as one"
      message="Premium groups machines by site, each with its own electricity price and currency. Sites you already saved are kept."
    />
  );
}
