import { View } from 'react-native';
import Age from '@/components/ui/Age';
import Banner from '@/components/ui/Banner';
import Chip from '@/components/ui/Chip';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useAlertHealth } from '@/hooks/alerts/useAlertHealth';
import { layout } from '@/styles/layout';
import PermissionBanner from './PermissionBanner';

const NOT_WORKING_CHIP = { label: 'Not working', tone: 'danger', icon: 'alert-circle' };
const CHIPS = {
  off: { label: 'Off', tone: 'neutral' },
  checking: { label: 'Checking', tone: 'neutral' },
  unknown: { label: 'Unknown', tone: 'neutral' },
  active: { label: 'Active', tone: 'accent', icon: 'ellipse' },
  blocked: NOT_WORKING_CHIP,
  failing: NOT_WORKING_CHIP,
};

function Subtitle({ health: { state, lastSuccessfulPollAt }, isSetUp }) {
  if (!isSetUp) return 'Turn on an alert to get started';
  if (state === 'checking') return 'Asking the alert server…';
  if (state === 'unknown') return 'Can’t reach the alert server now';
  if (!lastSuccessfulPollAt) return 'Time of the last check unknown';
  return (
    <>
      Machines checked <Age time={lastSuccessfulPollAt} />
    </>
  );
}

/**
 * The Alerts screen's title, whether alerts are working, and the choice of segment.
 * @param {object} props
 * @param {import('@/hooks/alerts/useAlertForm').AlertForm} props.form
 * @param {'activity' | 'settings'} props.segment
 * @param {(segment: 'activity' | 'settings') => void} props.onSegmentChange
 */
export default function AlertsHeader({ form, segment, onSegmentChange }) {
  const health = useAlertHealth();
  const hasHiddenEdits = form.hasUnsavedEdits && segment !== 'settings';
  return (
    <View style={layout.stack}>
      <ScreenHeader title="Alerts" subtitle={<Subtitle health={health} isSetUp={form.isSetUp} />}>
        <Chip {...CHIPS[health.state]} />
      </ScreenHeader>
      <SegmentedControl
        label="Alerts section"
        options={[
          { value: 'activity', label: 'Activity' },
          { value: 'settings', label: hasHiddenEdits ? 'Settings (unsaved)' : 'Settings' },
        ]}
        value={segment}
        onChange={onSegmentChange}
      />
      {(form.hasEnabledAlert || health.state === 'blocked') && <PermissionBanner />}
      {health.state === 'failing' && (
        <Banner
          tone="danger"
          icon="notifications-off"
          title="Alerts are not working"
          message={health.message}
        />
      )}
    </View>
  );
}
