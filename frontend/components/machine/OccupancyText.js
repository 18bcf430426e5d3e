import Age from '@/components/ui/Age';
import { formatOccupancy, getSlotStates } from '@/domain/fleet/fleet';

/**
 * The text "2/4 rented", or when an offline machine was last seen. Use it inside `AppText`.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function OccupancyText({ machine }) {
  if (machine.absentSince && machine.status === null) return 'Missing from Vast.ai';
  if (machine.status !== 'offline') return formatOccupancy(getSlotStates(machine));
  if (machine.lastSeenAt === null) return 'Offline';
  return (
    <>
      Last seen <Age time={machine.lastSeenAt} />
    </>
  );
}
