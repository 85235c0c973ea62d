/**
 * Returns an in-memory stand-in for AsyncStorage. `initialValues` maps each key to its value:
 * a string is stored as is, and any other value as JSON.
 */
export function createMemoryStorage(initialValues = {}) {
  const texts = new Map();
  for (const [key, value] of Object.entries(initialValues)) {
    texts.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }

  const storage = {
    /** The stored text by key. Reading it bypasses the simulated failures. */
    texts,
    /** The keys for which getItem rejects. */
    unreadableKeys: [],
    /** The keys for which setItem and removeItem reject. */
    unwritableKeys: [],

    async getItem(key) {
      throwIfListed(storage.unreadableKeys, key, 'getItem');
      return texts.get(key) ?? null;
    },
    async setItem(key, text) {
      throwIfListed(storage.unwritableKeys, key, 'setItem');
      texts.set(key, text);
    },
    async removeItem(key) {
      throwIfListed(storage.unwritableKeys, key, 'removeItem');
      texts.delete(key);
    },
  };
  return storage;
}

function throwIfListed(failingKeys, key, methodName) {
  if (failingKeys.includes(key))
    throw new Error(`simulated ${methodName} failure for key "${key}"`);
}
