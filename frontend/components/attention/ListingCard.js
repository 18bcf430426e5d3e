import { MINUTE_MS } from '@rackyield/core';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { describeListing, describeMaintenance } from '@/domain/attention/listing';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';

/**
 * The end of a machine's listing, and its scheduled maintenance. `children` are further rows.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine, children?: import('react').ReactNode }} props
 */
export default function ListingCard({ machine, children }) {
  const currentTime = useCurrentTime(MINUTE_MS);
  return (
    <RowGroup>
      <ListRow
        icon="pricetag"
        tone={machine.listed ? 'accent' : 'neutral'}
        {...describeListing(machine, currentTime)}
      />
      {describeMaintenance(machine, currentTime).map((text, index) => (
        <ListRow key={index} icon="construct" tone="info" {...text} />
      ))}
      {children}
    </RowGroup>
  );
}
