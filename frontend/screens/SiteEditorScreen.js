import SiteEditor from '@/components/sites/SiteEditor';
import SitesLock from '@/components/sites/SitesLock';
import { useIsPremium } from '@/hooks/app/useRuntime';

/** One site's name, price and machines. Without a `siteId` parameter it creates a site. */
export default function SiteEditorScreen({ route }) {
  return useIsPremium() ? <SiteEditor {...route.params} /> : <SitesLock />;
}
