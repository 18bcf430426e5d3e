import SiteList from '@/components/sites/SiteList';
import SitesLock from '@/components/sites/SitesLock';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useIsPremium } from '@/hooks/app/useRuntime';

/** The host's sites. */
export default function SitesScreen() {
  if (!useIsPremium()) return <SitesLock />;
  return (
    <Screen isNarrow>
      <ScreenHeader hasBackButton title="Sites" subtitle="Where your machines are" />
      <SiteList />
    </Screen>
  );
}
