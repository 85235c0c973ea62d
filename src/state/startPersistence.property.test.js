import * as fc from 'fast-check';

import { sessionDeleted, sessionSaved } from '@/features/sessions/state/sessionsSlice';

import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createSampleSession, generateSessions } from '../../dev/scenarios/sampleData';
import { startStore } from '../../test/helpers/startStore';
import { readStoredValue } from '../../test/helpers/storedValues';

const operationArbitrary = fc.record({
  name: fc.constantFrom('save', 'edit', 'delete', 'restart', 'toggleReads', 'toggleWrites'),
  sessionIndex: fc.nat(3),
});

function mapNotesById(sessions) {
  return new Map(sessions.map((session) => [session.id, session.note]));
}

function toggleSessionsKey(keys) {
  return keys.length > 0 ? [] : ['sessions'];
}

/**
 * Runs `operations` against the real store and against a model of what storage must hold. In the
 * model a change is pending until a write can succeed, and a restart drops the pending changes.
 */
async function runOperations(operations) {
  const initialSessions = generateSessions(3, 7);
  const storage = createMemoryStorage({ sessions: initialSessions });
  const expectedNotes = mapNotesById(initialSessions);
  let app = await startStore(storage);
  let pendingChanges = [];
  let hasReadSessions = true;

  async function applyChange(action, changeModel) {
    await app.dispatchAndFlush(action);
    pendingChanges.push(changeModel);
    hasReadSessions ||= storage.unreadableKeys.length === 0;
    if (hasReadSessions && storage.unwritableKeys.length === 0) {
      pendingChanges.forEach((applyPendingChange) => applyPendingChange());
      pendingChanges = [];
    }
  }

  function saveSession(session) {
    return applyChange(sessionSaved(session), () => expectedNotes.set(session.id, session.note));
  }

  for (const [operationIndex, { name, sessionIndex }] of operations.entries()) {
    const session = app.store.getState().sessions[sessionIndex];
    if (name === 'save') {
      await saveSession(createSampleSession());
    } else if (name === 'edit' && session) {
      await saveSession({ ...session, note: `edit ${operationIndex}` });
    } else if (name === 'delete' && session) {
      await applyChange(sessionDeleted(session.id), () => expectedNotes.delete(session.id));
    } else if (name === 'restart') {
      app = await startStore(storage);
      pendingChanges = [];
      hasReadSessions = storage.unreadableKeys.length === 0;
    } else if (name === 'toggleReads') {
      storage.unreadableKeys = toggleSessionsKey(storage.unreadableKeys);
    } else if (name === 'toggleWrites') {
      storage.unwritableKeys = toggleSessionsKey(storage.unwritableKeys);
    }
  }

  return { expectedNotes, storedNotes: mapNotesById(readStoredValue(storage, 'sessions')) };
}

test('no sequence of changes, restarts and storage failures loses a stored session', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 30, size: 'max' });

  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const { expectedNotes, storedNotes } = await runOperations(operations);

      expect(storedNotes).toEqual(expectedNotes);
    }),
    { seed: 1, numRuns: 300 },
  );
});
