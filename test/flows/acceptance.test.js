import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createSessionWithRate, generateSessions } from '../../dev/scenarios/sampleData';
import { renderApp } from '../helpers/renderApp';
import { getGroup, LATEST_CARD_NAME } from '../helpers/screenQueries';
import { readStoredValue } from '../helpers/storedValues';
import {
  answerDialog,
  BASIC_INPUTS,
  fillInputs,
  getInput,
  pressBack,
  pressButtons,
  selectOption,
  submitSessionForm,
} from '../helpers/userActions';

test('1. a fresh install shows the empty card and "0 of 3 free"', async () => {
  await renderApp();

  expect(screen.getByText('Log your first sweat test')).toBeOnTheScreen();
  expect(screen.getByText('0 of 3 free')).toBeOnTheScreen();
});

test('2. a basic test shows its loss, rate, mass loss and band, with no warning', async () => {
  const { user } = await renderApp();

  await submitSessionForm(user, BASIC_INPUTS);

  expect(getGroup('Sweat loss')).toHaveTextContent(/1,500 mL$/);
  expect(screen.getByText('1,500 mL/h')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Body mass lost: 1\.4%/ })).toBeOnTheScreen();
  expect(screen.getByText('Warm · 24 °C')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('3. a mass loss of 2.2% shows the dehydration banner', async () => {
  const { user } = await renderApp();

  await submitSessionForm(user, {
    weightBefore: '60.0',
    weightAfter: '58.7',
    fluid: '0',
    minutes: '90',
  });

  const banner = screen.getByRole('alert', { name: /You lost 2\.2% of your body mass/ });
  expect(banner).toHaveStyle({ backgroundColor: '#C92F2A' });
  expect(screen.getByText('870 mL/h')).toBeOnTheScreen();
});

test('4. Session detail shows a metric test in imperial units', async () => {
  const { user } = await renderApp();
  await submitSessionForm(user, BASIC_INPUTS);
  await pressButtons(user, 'Done', 'Settings');
  await selectOption(user, 'Imperial');
  await pressBack();

  await pressButtons(user, LATEST_CARD_NAME);

  expect(screen.getByText('154.3 lb')).toBeOnTheScreen();
  expect(screen.getByText('152.1 lb')).toBeOnTheScreen();
  expect(screen.getByText('50.7 fl oz/h')).toBeOnTheScreen();
});

test('5. a drop of 8 kg is blocked with a message', async () => {
  const { user, storage } = await renderApp();

  await submitSessionForm(user, { ...BASIC_INPUTS, weightAfter: '62.0' });

  expect(screen.getByRole('alert', { name: /more than 5% below/ })).toBeOnTheScreen();
  expect(readStoredValue(storage, 'sessions')).toBeNull();
});

test('6. New test opens the Paywall at the free limit', async () => {
  const { user } = await renderApp({ sessions: generateSessions(3, 7) });

  await pressButtons(user, 'New test');

  expect(screen.getByText('One-time purchase')).toBeOnTheScreen();
});

test('7. New test opens the form after a deletion at the free limit', async () => {
  const { user } = await renderApp({ sessions: generateSessions(3, 7) });
  await pressButtons(user, LATEST_CARD_NAME, 'Delete');
  await answerDialog('Delete');

  await pressButtons(user, 'New test');

  expect(getInput('weightBefore')).toBeOnTheScreen();
});

test('8. a plan uses the mean of the matching band', async () => {
  const sessions = [
    createSessionWithRate(1200, { temperatureC: 29 }),
    createSessionWithRate(1400, { temperatureC: 33 }),
    createSessionWithRate(600, { temperatureC: 10 }),
  ];
  const { user } = await renderApp({ sessions, settings: { isPro: true } });
  await pressButtons(user, 'Plan');

  await fillInputs(user, { hours: '', minutes: '120', temperature: '30' });

  expect(screen.getByText('2,600 mL')).toBeOnTheScreen();
  expect(getGroup('Sips')).toHaveTextContent('Sips6');
  expect(getGroup('Every 20 min')).toHaveTextContent(/430 mL$/);
  expect(screen.getByText('Hot band rate · 1,300 mL/h · 2 sessions')).toBeOnTheScreen();
});

test('9. a plan falls back to the overall mean when its band has no sessions', async () => {
  const sessions = [createSessionWithRate(1000, { temperatureC: 24 })];
  const { user } = await renderApp({ sessions, settings: { isPro: true } });
  await pressButtons(user, 'Plan');

  await fillInputs(user, { hours: '', minutes: '60', temperature: '36' });

  expect(screen.getByText('1,000 mL')).toBeOnTheScreen();
  expect(getGroup('Sips')).toHaveTextContent('Sips3');
  expect(getGroup('Every 20 min')).toHaveTextContent(/330 mL$/);
  expect(screen.getByText('Overall rate · 1,000 mL/h · 1 session')).toBeOnTheScreen();
});

test.each([false, true])(
  '10. an offline restore shows an error and keeps isPro %s',
  async (isPro) => {
    const billing = createFakeBilling({ outcome: 'offline' });
    const { user, storage } = await renderApp({ billing, settings: { isPro } });

    await pressButtons(user, 'Settings', 'Restore purchase');

    expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
    expect(readStoredValue(storage, 'settings').isPro).toBe(isPro);
  },
);

test('11. Delete all data empties History and keeps Pro', async () => {
  const { user, storage } = await renderApp({
    sessions: generateSessions(5, 7),
    settings: { isPro: true },
  });
  await pressButtons(user, 'Settings', 'Delete all data');

  await answerDialog('Delete all');

  await pressBack();
  await pressButtons(user, 'History');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(readStoredValue(storage, 'sessions')).toBeNull();
  expect(readStoredValue(storage, 'settings').isPro).toBe(true);
});
