/** The Alerts screen. */
export default function AlertsScreen() {
  return null;
}
