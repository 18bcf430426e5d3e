/** Opens the screen of a tapped notification. */
export default function NotificationRouter() {
  return null;
}
