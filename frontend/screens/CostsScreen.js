/** The Costs screen. */
export default function CostsScreen() {
  return null;
}
