/** The Earnings screen. */
export default function EarningsScreen() {
  return null;
}
