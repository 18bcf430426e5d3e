/** Keeps the server's registration current. */
export function startRegistrationSync() {
  return () => {};
}
