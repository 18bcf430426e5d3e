import { useAcknowledgeOnOpen } from '@/hooks/alerts/useAcknowledgement';
import { useProblems } from '@/hooks/attention/useProblems';
import ProblemCard from './ProblemCard';

/**
 * One card for each of the machine's problems.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function MachineProblems({ machine }) {
  useAcknowledgeOnOpen(machine.id);
  return useProblems()
    .filter((problem) => problem.machineId === machine.id)
    .map((problem) => <ProblemCard key={problem.kind} problem={problem} machine={machine} />);
}
