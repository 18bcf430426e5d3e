/** The Terms screen. */
export default function TermsScreen() {
  return null;
}
