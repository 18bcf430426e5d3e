/** The Statement screen. */
export default function StatementScreen() {
  return null;
}
