import IndependenceNotice from '@/components/app/IndependenceNotice';
import PlanSection from '@/components/settings/PlanSection';
import SignOutButton from '@/components/settings/SignOutButton';
import Button from '@/components/ui/Button';
import Columns from '@/components/ui/Columns';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SectionLabel from '@/components/ui/SectionLabel';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { formatCount } from '@/domain/app/formatNumber';
import { useDemoMode, useRuntime, useStoreValue } from '@/hooks/app/useRuntime';
import { useSites } from '@/hooks/sites/useSites';
import appConfig from '../../app.json';

const REFRESH_OPTIONS = [1, 5, 15, 30].map((value) => ({ value, label: `${value} min` }));
const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function describeKey(hasBillingScope) {
  if (hasBillingScope === null) return 'Machine read';
  return hasBillingScope ? 'Machine and billing read' : 'Machine read, no billing read';
}

/** The plan, preferences and the key. */
export default function SettingsScreen({ navigation }) {
  const { preferences } = useRuntime().stores;
  const { isDemo, exitDemo } = useDemoMode();
  const refreshMinutes = useStoreValue('preferences', (state) => state.refreshMinutes);
  const theme = useStoreValue('preferences', (state) => state.theme);
  const hasBillingScope = useStoreValue('credential', (state) => state.hasBillingScope);
  const sites = useSites();
  return (
    <Screen>
      <ScreenHeader title="Settings" subtitle={`Rackyield ${appConfig.expo.version}`} />
      <Columns>
        <>
          <PlanSection />
          <SectionLabel>Refresh every</SectionLabel>
          <SegmentedControl
            label="Refresh every"
            options={REFRESH_OPTIONS}
            value={refreshMinutes}
            onChange={(value) => preferences.setState({ refreshMinutes: value })}
          />
          <SectionLabel>Theme</SectionLabel>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => preferences.setState({ theme: value })}
          />
        </>
        <>
          <RowGroup>
            {!isDemo && (
              <ListRow
                icon="key-outline"
                title="Replace key"
                caption={describeKey(hasBillingScope)}
                onPress={() => navigation.navigate('ReplaceKey')}
              />
            )}
            <ListRow
              icon="location-outline"
              title="Sites"
              caption={
                sites.length === 0
                  ? 'Prices and totals by location'
                  : formatCount(sites.length, 'site')
              }
              onPress={() => navigation.navigate('Sites')}
            />
            <ListRow
              icon="apps-outline"
              title="Widgets"
              caption="Your fleet on the home screen"
              onPress={() => navigation.navigate('Widgets')}
            />
            <ListRow
              icon="help-circle-outline"
              title="Help"
              caption="Common questions and contact"
              onPress={() => navigation.navigate('Help')}
            />
            <ListRow
              icon="shield-outline"
              title="Privacy"
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon="document-text-outline"
              title="Terms"
              onPress={() => navigation.navigate('Terms')}
            />
          </RowGroup>
          {isDemo ? (
            <Button
              variant="secondary"
              icon="exit-outline"
              label="Exit Demo Mode"
              onPress={exitDemo}
            />
          ) : (
            <SignOutButton />
          )}
          <IndependenceNotice />
        </>
      </Columns>
    </Screen>
  );
}
