/** A machine's estimated profit. */
export default function MachineProfitCard() {
  return null;
}
