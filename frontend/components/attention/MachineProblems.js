import AcknowledgementBanner from '@/components/alerts/AcknowledgementBanner';
import { listCauses } from '@/domain/attention/causes';
import { useAcknowledgeOnOpen } from '@/hooks/alerts/useAcknowledgement';
import { useProblems } from '@/hooks/attention/useProblems';
import CauseCard from './CauseCard';

/**
 * One card for each cause of the machine's problems. Showing it acknowledges the machine's outage.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MachineProblems({ machine }) {
  // Machine Detail explains an absence itself.
  const problems = useProblems().filter(({ kind }) => kind !== 'missing');
  const causes = listCauses({ problems, machines: [machine], sites: [] });
  useAcknowledgeOnOpen(machine.id);
  return (
    <>
      <AcknowledgementBanner />
      {causes.map((cause) => (
        <CauseCard key={cause.key} cause={cause} isOnMachineScreen />
      ))}
    </>
  );
}
