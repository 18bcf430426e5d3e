/** The Widgets screen. */
export default function WidgetsScreen() {
  return null;
}
