import { allDataDeleted, sessionSaved } from '@/features/sessions/state/sessionsSlice';
import { unitSystemChanged } from '@/shared/state/settingsSlice';

import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createSampleSession } from '../../dev/scenarios/sampleData';
import storedData from '../../test/fixtures/storedData.json';
import { startStore } from '../../test/helpers/startStore';
import { readStoredSessionIds, readStoredValue } from '../../test/helpers/storedValues';

const OLD_SESSION = createSampleSession({ id: 'old', performedAt: '2026-01-01T08:00:00.000Z' });
const NEW_SESSION = createSampleSession({ id: 'new', performedAt: '2026-08-01T08:00:00.000Z' });

async function startWithValues(storedValues, { unreadableKeys = [], unwritableKeys = [] } = {}) {
  const storage = Object.assign(createMemoryStorage(storedValues), {
    unreadableKeys,
    unwritableKeys,
  });
  return { storage, ...(await startStore(storage)) };
}

describe('loading', () => {
  test('opens the stored format fixture whole', async () => {
    const { store } = await startWithValues(storedData);

    const { sessions, settings, draft } = store.getState();
    expect({ sessions, settings, sessionDraft: draft }).toEqual(storedData);
  });

  test('writes nothing', async () => {
    const { storage } = await startWithValues({});

    await jest.runAllTimersAsync();

    expect(storage.texts.size).toBe(0);
  });
});

describe('after a failed sessions read', () => {
  let app;

  beforeEach(async () => {
    app = await startWithValues({ sessions: [OLD_SESSION] }, { unreadableKeys: ['sessions'] });
  });

  test('a save adds the recovered sessions to the state', async () => {
    app.storage.unreadableKeys = [];

    await app.dispatchAndFlush(sessionSaved(NEW_SESSION));

    expect(app.store.getState().sessions).toEqual([NEW_SESSION, OLD_SESSION]);
  });

  test('a save writes nothing while the read still fails', async () => {
    await app.dispatchAndFlush(sessionSaved(NEW_SESSION));

    expect(readStoredSessionIds(app.storage)).toEqual(['old']);
  });

  test('Delete all data removes the unreadable value', async () => {
    await app.dispatchAndFlush(allDataDeleted());

    expect(readStoredValue(app.storage, 'sessions')).toBeNull();
  });

  test('a retried read that ends after Delete all data restores nothing', async () => {
    let resolveRead;
    app.storage.getItem = () =>
      new Promise((resolve) => {
        resolveRead = resolve;
      });
    await app.dispatchAndFlush(sessionSaved(NEW_SESSION));
    await app.dispatchAndFlush(allDataDeleted());

    resolveRead(JSON.stringify([OLD_SESSION]));
    await jest.runAllTimersAsync();

    expect(app.store.getState().sessions).toEqual([]);
    expect(readStoredValue(app.storage, 'sessions')).toBeNull();
  });
});

describe('after a failed settings read', () => {
  let app;

  beforeEach(async () => {
    app = await startWithValues({ settings: { isPro: true } }, { unreadableKeys: ['settings'] });
  });

  test('a change is merged with the stored isPro', async () => {
    app.storage.unreadableKeys = [];

    await app.dispatchAndFlush(unitSystemChanged('imperial'));

    expect(readStoredValue(app.storage, 'settings')).toMatchObject({
      isPro: true,
      unitSystem: 'imperial',
    });
  });

  test('a change writes nothing while the read still fails', async () => {
    await app.dispatchAndFlush(unitSystemChanged('imperial'));

    expect(readStoredValue(app.storage, 'settings')).toEqual({ isPro: true });
  });
});

describe('with a damaged sessions value', () => {
  const DAMAGED_TEXT = '[{"id":"old","perfor';

  test('the first write copies the raw text to sessionsBackup', async () => {
    const { storage, dispatchAndFlush } = await startWithValues({ sessions: DAMAGED_TEXT });

    await dispatchAndFlush(sessionSaved(NEW_SESSION));

    expect(storage.texts.get('sessionsBackup')).toBe(DAMAGED_TEXT);
  });

  test('a failed backup leaves the damaged text stored', async () => {
    const { storage, dispatchAndFlush } = await startWithValues(
      { sessions: DAMAGED_TEXT },
      { unwritableKeys: ['sessionsBackup'] },
    );

    await dispatchAndFlush(sessionSaved(NEW_SESSION));

    expect(storage.texts.get('sessions')).toBe(DAMAGED_TEXT);
  });
});

describe('after a failed sessions write', () => {
  let app;

  beforeEach(async () => {
    app = await startWithValues({ sessions: [OLD_SESSION] }, { unwritableKeys: ['sessions'] });
  });

  test('the next write of any slice stores the session', async () => {
    await app.dispatchAndFlush(sessionSaved(NEW_SESSION));
    app.storage.unwritableKeys = [];

    await app.dispatchAndFlush(unitSystemChanged('imperial'));

    expect(readStoredSessionIds(app.storage)).toEqual(['new', 'old']);
  });

  test('settings are still written', async () => {
    await app.dispatchAndFlush(sessionSaved(NEW_SESSION));

    await app.dispatchAndFlush(unitSystemChanged('imperial'));

    expect(readStoredValue(app.storage, 'settings').unitSystem).toBe('imperial');
  });

  test('the next write retries Delete all data', async () => {
    await app.dispatchAndFlush(allDataDeleted());
    app.storage.unwritableKeys = [];

    await app.dispatchAndFlush(unitSystemChanged('imperial'));

    expect(readStoredValue(app.storage, 'sessions')).toBeNull();
  });
});

test('Delete all data leaves only the settings key', async () => {
  const { storage, dispatchAndFlush } = await startWithValues({
    ...storedData,
    sessionsBackup: '[',
  });

  await dispatchAndFlush(allDataDeleted());

  expect([...storage.texts.keys()]).toEqual(['settings']);
});
