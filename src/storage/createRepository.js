import { STORAGE_KEYS } from './storageKeys';
import { parseDraft, parseSessions, parseSettings } from './storedFormat';

/** AsyncStorage on Android writes a value over about 2 MB without error and cannot read it back. */
const MAX_SESSIONS_BYTES = 1_900_000;

export class StorageLimitError extends Error {}

/**
 * Reads and writes the app's data in `storage`, which has AsyncStorage's getItem, setItem and
 * removeItem. Every method rejects when `storage` does.
 */
export function createRepository(storage) {
  /** The raw text of a damaged `sessions` value that has no backup yet. */
  let damagedText = null;

  return {
    async loadSessions() {
      const text = await storage.getItem(STORAGE_KEYS.sessions);
      const result = parseSessions(text);
      damagedText = result.isDamaged ? text : null;
      return result;
    },

    async saveSessions(sessions) {
      const text = JSON.stringify(sessions);
      const byteCount = new TextEncoder().encode(text).length;
      if (byteCount > MAX_SESSIONS_BYTES) {
        throw new StorageLimitError(
          `sessions has ${byteCount} bytes, above the limit of ${MAX_SESSIONS_BYTES}`,
        );
      }
      if (damagedText !== null) {
        await storage.setItem(STORAGE_KEYS.sessionsBackup, damagedText);
        damagedText = null;
      }
      await storage.setItem(STORAGE_KEYS.sessions, text);
    },

    /** Removes every key that holds body weights. */
    async removeSessionData() {
      await storage.removeItem(STORAGE_KEYS.sessions);
      await storage.removeItem(STORAGE_KEYS.sessionsBackup);
      await storage.removeItem(STORAGE_KEYS.sessionDraft);
      damagedText = null;
    },

    async loadDraft() {
      return parseDraft(await storage.getItem(STORAGE_KEYS.sessionDraft));
    },

    /** Stores `draft`, or removes the stored draft when `draft` is null. */
    async saveDraft(draft) {
      if (draft === null) await storage.removeItem(STORAGE_KEYS.sessionDraft);
      else await storage.setItem(STORAGE_KEYS.sessionDraft, JSON.stringify(draft));
    },

    async loadSettings() {
      return parseSettings(await storage.getItem(STORAGE_KEYS.settings));
    },

    async saveSettings(settings) {
      await storage.setItem(STORAGE_KEYS.settings, JSON.stringify(settings));
    },
  };
}
