/** A machine's recent events. */
export default function RecentActivityCard() {
  return null;
}
