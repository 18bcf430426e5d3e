/** Says that alerts are on but not working. */
export default function AlertHealthBanner() {
  return null;
}
