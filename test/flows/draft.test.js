import { screen } from '@testing-library/react-native';

import {
  createSampleDraft,
  createSampleSession,
  generateSessions,
} from '../../dev/scenarios/sampleData';
import { renderApp, restartApp } from '../helpers/renderApp';
import { readStoredValue } from '../helpers/storedValues';
import {
  answerDialog,
  BASIC_INPUTS,
  fillInputs,
  getInput,
  pressBack,
  pressButtons,
  submitSessionForm,
} from '../helpers/userActions';

async function startDraft(textsByInputName) {
  const app = await renderApp();
  await pressButtons(app.user, 'New test');
  await fillInputs(app.user, textsByInputName);
  return app;
}

test('the footer offers to finish later once the weight before is filled in', async () => {
  await startDraft({ weightBefore: '70.4' });

  expect(screen.getByText('Weighed in. You can leave and finish later.')).toBeOnTheScreen();
});

test('the form reopens as it was after a restart', async () => {
  const app = await startDraft({ weightBefore: '70,4', fluid: '1.5', hours: '2', note: 'Hills' });
  jest.setSystemTime(new Date('2026-08-16T15:00:00.000Z'));
  const { user } = await restartApp(app);

  await pressButtons(user, 'Test in progress');

  expect(screen.getByText('Picked up where you left off')).toBeOnTheScreen();
  expect(getInput('weightBefore')).toHaveDisplayValue('70,4');
  expect(getInput('fluid')).toHaveDisplayValue('1.5');
  expect(getInput('hours')).toHaveDisplayValue('2');
  expect(getInput('note')).toHaveDisplayValue('Hills');
  expect(screen.getByText('Today, 12:00 PM')).toBeOnTheScreen();
});

test('an unchanged form leaves no draft', async () => {
  await startDraft({});

  await pressBack();

  expect(screen.queryByText('Test in progress')).not.toBeOnTheScreen();
});

test('clearing the only filled input removes the draft', async () => {
  const { user, storage } = await startDraft({ weightBefore: '70' });

  await fillInputs(user, { weightBefore: '' });

  expect(readStoredValue(storage, 'sessionDraft')).toBeNull();
});

test('saving removes the draft', async () => {
  const { user, storage } = await renderApp();

  await submitSessionForm(user, BASIC_INPUTS);

  expect(readStoredValue(storage, 'sessionDraft')).toBeNull();
});

test('the saved session has the id of its draft', async () => {
  const { user, storage } = await renderApp({
    sessionDraft: { ...createSampleDraft(), id: 'draft-id' },
  });

  await submitSessionForm(user, { weightAfter: '69.4', minutes: '60' });

  expect(readStoredValue(storage, 'sessions')).toMatchObject([{ id: 'draft-id' }]);
});

test('"Start over" discards the draft', async () => {
  const { user, storage } = await renderApp({ sessionDraft: createSampleDraft() });
  await pressButtons(user, 'Test in progress', 'Start over');

  await answerDialog('Start over');

  expect(getInput('weightBefore')).toHaveDisplayValue('');
  expect(readStoredValue(storage, 'sessionDraft')).toBeNull();
});

test('a draft whose session exists is ignored', async () => {
  const sessionDraft = createSampleDraft();

  await renderApp({ sessionDraft, sessions: [createSampleSession({ id: sessionDraft.id })] });

  expect(screen.queryByText('Test in progress')).not.toBeOnTheScreen();
});

test('a draft does not count toward the free limit', async () => {
  await renderApp({ sessionDraft: createSampleDraft(), sessions: generateSessions(2, 7) });

  expect(screen.getByText('2 of 3 free')).toBeOnTheScreen();
});
