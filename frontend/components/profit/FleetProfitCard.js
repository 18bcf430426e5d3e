/** The fleet's estimated profit. */
export default function FleetProfitCard() {
  return null;
}
