/** The activity history. */
export default function ActivityList() {
  return null;
}
