/** A machine's listing end and maintenance. */
export default function ListingCard() {
  return null;
}
