import { createRepository, StorageLimitError } from './createRepository';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { generateSessions } from '../../dev/scenarios/sampleData';
import { readStoredValue } from '../../test/helpers/storedValues';

test('saveSessions stores 4,000 sessions', async () => {
  const storage = createMemoryStorage();

  await createRepository(storage).saveSessions(generateSessions(4000, 1));

  expect(readStoredValue(storage, 'sessions')).toHaveLength(4000);
});

test('saveSessions applies its size limit to UTF-8 bytes, not to characters', async () => {
  const threeByteNote = '汗'.repeat(500);
  const sessions = generateSessions(1100, 1).map((session) => ({
    ...session,
    note: threeByteNote,
  }));

  const write = createRepository(createMemoryStorage()).saveSessions(sessions);

  await expect(write).rejects.toBeInstanceOf(StorageLimitError);
});
