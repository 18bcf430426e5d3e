import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@rackyield/core';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import RemoveMachineButton from './RemoveMachineButton';

/**
 * Says on Machine Detail why an absent machine has no readings, and offers to remove it.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function AbsenceCard({ machine }) {
  const navigation = useNavigation();
  const absentSince = formatLocalDateTime(machine.absentSince, useCurrentTime(MINUTE_MS));
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {`Missing from Vast.ai since ${absentSince}`}
      </AppText>
      <AppText color="secondaryText">
        Vast.ai drops a machine when it is deleted, or after about 3 days offline. Rackyield keeps
        it for 30 days, in case it returns.
      </AppText>
      <RemoveMachineButton
        isCompact
        variant="inset"
        label="Remove from fleet"
        aria-label="Remove from fleet"
        machine={machine}
        onRemove={() => navigation.goBack()}
      />
    </Card>
  );
}
