/** Returns the parsed value of `key` in the in-memory `storage`, or null when it has none. */
export function readStoredValue(storage, key) {
  return JSON.parse(storage.texts.get(key) ?? null);
}

export function readStoredSessionIds(storage) {
  return readStoredValue(storage, 'sessions').map((session) => session.id);
}
