import { KIND_APPEARANCES } from '@/components/attention/kindAppearances';
import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';

const TOGGLES = {
  rented: { ...KIND_APPEARANCES.rented, title: 'Is rented', caption: 'A free GPU gets a renter' },
  stopped: { ...KIND_APPEARANCES.stopped, title: 'Stops', caption: 'Its last rental ends' },
  rentalEnded: {
    ...KIND_APPEARANCES.rental_ended,
    title: 'A rental ends',
    caption: 'While others continue',
  },
  health: {
    icon: 'medkit',
    tone: 'warning',
    title: 'Has a health problem',
    caption: 'Errors, reports, reliability, disk',
  },
  idle: { ...KIND_APPEARANCES.idle, title: 'Sits idle', caption: 'Half its GPUs free for 6 hours' },
};

/**
 * The switches of the alerts that do not wake the user.
 * @param {{ form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function AlertToggles({ form }) {
  return (
    <RowGroup>
      {Object.entries(TOGGLES).map(([name, rowProps]) => (
        <SwitchRow
          key={name}
          {...rowProps}
          isOn={form.settings[name] === true}
          onChange={(isOn) => form.updateSettings({ [name]: isOn })}
        />
      ))}
    </RowGroup>
  );
}
