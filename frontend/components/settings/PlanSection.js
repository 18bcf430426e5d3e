/** The plan's status and actions. */
export default function PlanSection() {
  return null;
}
