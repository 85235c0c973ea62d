import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createSampleSession, generateSessions } from '../../dev/scenarios/sampleData';
import { advanceTime, renderApp, restartApp } from '../helpers/renderApp';
import { readStoredValue } from '../helpers/storedValues';
import { BASIC_INPUTS, getInput, pressButtons, submitSessionForm } from '../helpers/userActions';

function launchWithUnreadableSessions() {
  const storage = createMemoryStorage({ sessions: generateSessions(2, 7) });
  storage.unreadableKeys = ['sessions'];
  return renderApp({ storage });
}

test('a failed read starts empty, with a toast', async () => {
  await launchWithUnreadableSessions();

  expect(screen.getByText('Log your first sweat test')).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn’t load your saved data/)).toBeOnTheScreen();
});

test('a failed read followed by a save loses no stored session', async () => {
  const { user, storage } = await launchWithUnreadableSessions();
  storage.unreadableKeys = [];

  await submitSessionForm(user, BASIC_INPUTS);

  expect(readStoredValue(storage, 'sessions')).toHaveLength(3);
});

test('a damaged value loads its valid sessions, with a toast', async () => {
  await renderApp({ sessions: [createSampleSession(), { id: 'truncated' }] });

  expect(screen.getByText('1 of 3 free')).toBeOnTheScreen();
  expect(screen.getByText(/^Some saved sessions are damaged/)).toBeOnTheScreen();
});

test('a failed write shows the result, with a toast', async () => {
  const { user, storage } = await renderApp();
  storage.unwritableKeys = ['sessions'];

  await submitSessionForm(user, BASIC_INPUTS);
  await advanceTime(3000);

  expect(screen.getByText('1,500 mL/h')).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn’t save to this device/)).toBeOnTheScreen();
});

test('a test whose write failed is a draft after a restart', async () => {
  const app = await renderApp();
  app.storage.unwritableKeys = ['sessions'];
  await submitSessionForm(app.user, BASIC_INPUTS);
  const { user } = await restartApp(app);

  await pressButtons(user, 'Test in progress');

  expect(screen.getByText('1,500 mL/h')).toBeOnTheScreen();
});

test('consecutive failed draft writes show one toast', async () => {
  const { user, storage } = await renderApp();
  storage.unwritableKeys = ['sessionDraft'];
  await pressButtons(user, 'New test');

  await user.type(getInput('weightBefore'), '70.5');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('a write past the size limit asks the user to delete old sessions', async () => {
  const { user } = await renderApp({
    sessions: generateSessions(5500, 1),
    settings: { isPro: true },
  });

  await submitSessionForm(user, BASIC_INPUTS);

  expect(screen.getByText(/Delete old sessions/)).toBeOnTheScreen();
});

test('"Try again" returns to Home after a render error', async () => {
  function ThrowingPicker() {
    throw new Error('simulated render failure');
  }
  const { user } = await renderApp({
    sessions: [createSampleSession()],
    DateTimePicker: ThrowingPicker,
  });
  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => {});
  await pressButtons(user, 'New test', /^Date and time/);
  console.error.mockClear();

  await pressButtons(user, 'Try again');

  expect(screen.getByText('1 of 3 free')).toBeOnTheScreen();
});
