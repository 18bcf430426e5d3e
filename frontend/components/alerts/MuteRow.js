/** Mutes a machine. */
export default function MuteRow() {
  return null;
}
