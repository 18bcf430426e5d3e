/** The Privacy screen. */
export default function PrivacyScreen() {
  return null;
}
