import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';

const TOGGLES = {
  rented: {
    icon: 'flash',
    tone: 'accent',
    title: 'Is rented',
    caption: 'A free GPU gets a renter',
  },
  stopped: { icon: 'pause', title: 'Stops', caption: 'Its last rental ends' },
  offline: {
    icon: 'cloud-offline',
    tone: 'danger',
    title: 'Goes offline',
    caption: 'And when it comes back',
  },
  health: {
    icon: 'medkit',
    tone: 'warning',
    title: 'Has a health problem',
    caption: 'Error, deverified, low disk, missing GPU or listing ending',
  },
  idle: { icon: 'hourglass', tone: 'info', title: 'Sits idle', caption: 'No renter for 6 hours' },
};

/**
 * A group of switches for alerts that have no further setting.
 * @param {{ names: (keyof typeof TOGGLES)[], form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function AlertToggles({ names, form }) {
  return (
    <RowGroup>
      {names.map((name) => (
        <SwitchRow
          key={name}
          {...TOGGLES[name]}
          isOn={form.settings[name]}
          onChange={(isOn) => form.updateSettings({ [name]: isOn })}
        />
      ))}
    </RowGroup>
  );
}
