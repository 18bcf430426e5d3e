/** Opens the Needs attention screen. */
export default function AttentionBanner() {
  return null;
}
