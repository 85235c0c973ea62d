import { draftChanged } from '@/features/sessions/state/draftSlice';
import { NO_SESSIONS, sessionsLoaded } from '@/features/sessions/state/sessionsSlice';
import { settingsLoaded } from '@/shared/state/settingsSlice';

/**
 * Copies data between the Redux `store` and `repository`. It keeps two invariants:
 * - `sessions` and `settings` are never overwritten before they have been read successfully;
 * - a slice whose write failed stays changed, so the next `writeChanges` call retries it.
 *
 * The caller must not run two `writeChanges` calls concurrently.
 */
export function createSynchronizer({ dispatch, getState }, repository) {
  /** Each slice as it was last read or written. A different reference means a change. */
  const synced = { ...getState() };
  let hasReadSessions = false;
  let hasReadSettings = false;
  let isDeletionPending = false;

  async function readSessions() {
    const { sessions, isDamaged } = await repository.loadSessions();
    hasReadSessions = true;
    // Delete all data can be confirmed while a retried read is in flight.
    if (!isDeletionPending) dispatch(sessionsLoaded(sessions));
    return { isDamaged };
  }

  async function readSettings() {
    dispatch(settingsLoaded(await repository.loadSettings()));
    hasReadSettings = true;
  }

  async function readDraft() {
    synced.draft = await repository.loadDraft();
    dispatch(draftChanged(synced.draft));
  }

  async function removeSessionData() {
    await repository.removeSessionData();
    isDeletionPending = false;
    hasReadSessions = true;
    synced.sessions = NO_SESSIONS;
    synced.draft = null;
  }

  async function writeSessions() {
    if (isDeletionPending) await removeSessionData();
    if (getState().sessions === synced.sessions) return;
    if (!hasReadSessions) await readSessions();

    const { sessions } = getState();
    await repository.saveSessions(sessions);
    synced.sessions = sessions;
  }

  async function writeDraft() {
    const { draft, sessions } = getState();
    if (draft === synced.draft) return;
    // The stored draft is the only durable copy of a test until its session has been written.
    if (draft === null && sessions !== synced.sessions) return;

    await repository.saveDraft(draft);
    synced.draft = draft;
  }

  async function writeSettings() {
    if (getState().settings === synced.settings) return;
    if (!hasReadSettings) await readSettings();

    const { settings } = getState();
    await repository.saveSettings(settings);
    synced.settings = settings;
  }

  return {
    /** Loads every slice. Resolves to 'complete', 'damaged' or 'failed'. */
    async readAll() {
      // The draft is read first, so that `sessionsLoaded` can discard it if its session exists.
      const results = await runInSequence([readDraft, readSettings, readSessions]);
      synced.sessions = getState().sessions;
      synced.settings = getState().settings;
      if (results.some((result) => result.status === 'rejected')) return 'failed';
      return results.some((result) => result.value?.isDamaged) ? 'damaged' : 'complete';
    },

    /** Attempts to write every changed slice, then rejects with the first error, if any. */
    async writeChanges() {
      const results = await runInSequence([writeSessions, writeDraft, writeSettings]);
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },

    /** Makes the next `writeChanges` call remove the session data without reading it. */
    scheduleDeletion() {
      isDeletionPending = true;
    },
  };
}

/** Like Promise.allSettled, but starts each task after the previous one has settled. */
async function runInSequence(tasks) {
  const results = [];
  for (const task of tasks) {
    const [result] = await Promise.allSettled([task()]);
    results.push(result);
  }
  return results;
}
