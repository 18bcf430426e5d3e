/** A machine's earnings this month. */
export default function MachineEarningsCard() {
  return null;
}
