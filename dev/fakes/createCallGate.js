/**
 * Lets a test suspend named calls, to observe loading states.
 * @returns {{ hold: (name: string) => () => void, waitForRelease: (name: string) => Promise<void>, isHolding: () => boolean, releaseAll: () => void }}
 *   `hold` returns the function that releases the calls. The name `all` holds every call.
 */
export function createCallGate() {
  const holds = new Set();
  return {
    hold(name) {
      const hold = { name };
      hold.released = new Promise((resolve) => {
        hold.release = () => {
          holds.delete(hold);
          resolve();
        };
      });
      holds.add(hold);
      return hold.release;
    },
    async waitForRelease(name) {
      const matchingHolds = [...holds].filter((hold) => [name, 'all'].includes(hold.name));
      await Promise.all(matchingHolds.map((hold) => hold.released));
    },
    isHolding: () => holds.size > 0,
    releaseAll() {
      [...holds].forEach((hold) => hold.release());
    },
  };
}
