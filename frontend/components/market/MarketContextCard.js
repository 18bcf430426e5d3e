/** The market's prices for a machine's GPU model. */
export default function MarketContextCard() {
  return null;
}
