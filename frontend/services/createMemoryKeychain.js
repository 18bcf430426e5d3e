/**
 * Creates a keychain that lives only as long as the returned object.
 * @returns {import('./interfaces').Keychain}
 */
export function createMemoryKeychain() {
  let storedKey = null;
  return {
    readKey: async () => storedKey,
    saveKey: async (apiKey) => {
      storedKey = apiKey;
    },
    deleteKey: async () => {
      storedKey = null;
    },
  };
}
