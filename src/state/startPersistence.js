import { addListener } from '@reduxjs/toolkit';

import { draftChanged } from '@/features/sessions/state/draftSlice';
import { allDataDeleted } from '@/features/sessions/state/sessionsSlice';
import { showToast } from '@/shared/utils/toast';
import { createRepository, StorageLimitError } from '@/storage/createRepository';

import { createSynchronizer } from './createSynchronizer';

const STORED_SLICE_NAMES = ['sessions', 'draft', 'settings'];

const WRITE_FAILED_MESSAGE =
  'Couldn’t save to this device. Your changes are kept while the app is open.';
const STORAGE_LIMIT_MESSAGE = 'Your history is full. Delete old sessions to save new ones.';

/**
 * Loads `storage` into `store`, then writes every later change through one queue.
 * Resolves to the load status: 'complete', 'damaged' or 'failed'.
 */
export async function startPersistence(store, storage) {
  const synchronizer = createSynchronizer(store, createRepository(storage));
  const loadStatus = await synchronizer.readAll();
  let writeQueue = Promise.resolve();
  let hasLastWriteFailed = false;

  async function writeChanges(action) {
    try {
      await synchronizer.writeChanges();
      hasLastWriteFailed = false;
    } catch (error) {
      // Every keystroke writes the draft, so consecutive failures would restart the toast.
      if (hasLastWriteFailed && draftChanged.match(action)) return;
      hasLastWriteFailed = true;
      const isFull = error instanceof StorageLimitError;
      showToast('error', isFull ? STORAGE_LIMIT_MESSAGE : WRITE_FAILED_MESSAGE);
    }
  }

  store.dispatch(
    addListener({
      predicate: requiresWrite,
      effect(action) {
        if (allDataDeleted.match(action)) synchronizer.scheduleDeletion();
        writeQueue = writeQueue.then(yieldToRenderer).then(() => writeChanges(action));
      },
    }),
  );
  return loadStatus;
}

/** Lets the result of a tap reach the screen before thousands of sessions are serialized. */
function yieldToRenderer() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function requiresWrite(action, state, previousState) {
  // After a failed read the state is already empty, so a deletion changes no slice.
  if (allDataDeleted.match(action)) return true;
  return STORED_SLICE_NAMES.some((name) => state[name] !== previousState[name]);
}
