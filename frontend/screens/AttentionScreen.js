/** The Attention screen. */
export default function AttentionScreen() {
  return null;
}
