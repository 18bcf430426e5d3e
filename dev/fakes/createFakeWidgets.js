/** Creates a `Widgets` that records each snapshot after the JSON round trip of real storage. */
export function createFakeWidgets() {
  const snapshots = [];
  return {
    publish: async (snapshot) => void snapshots.push(JSON.parse(JSON.stringify(snapshot))),
    getSnapshots: () => [...snapshots],
    getLastSnapshot: () => snapshots.at(-1) ?? null,
  };
}
