/** A machine's problems. */
export default function MachineProblems() {
  return null;
}
