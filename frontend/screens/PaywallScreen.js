/** The Paywall screen. */
export default function PaywallScreen() {
  return null;
}
