import { createAppStore } from '@/state/createAppStore';
import { startPersistence } from '@/state/startPersistence';

/** Loads `storage` into a new store with no screens. `dispatchAndFlush` also awaits the write. */
export async function startStore(storage) {
  const store = createAppStore({ storage });
  const loadStatus = await startPersistence(store, storage);

  async function dispatchAndFlush(action) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(1000);
  }

  return { store, loadStatus, dispatchAndFlush };
}
