import { screen } from '@testing-library/react-native';

import { createSessionWithRate } from '../../dev/scenarios/sampleData';
import { renderApp, restartApp } from '../helpers/renderApp';
import { getGroup } from '../helpers/screenQueries';
import { fillInputs, getInput, pressButtons, selectOption } from '../helpers/userActions';

async function openPlan({ sessions = [createSessionWithRate(1000)], settings } = {}) {
  const app = await renderApp({ sessions, settings: { isPro: true, ...settings } });
  await pressButtons(app.user, 'Plan');
  return app;
}

test('asks for a sweat test when there are no sessions', async () => {
  await openPlan({ sessions: [] });

  expect(screen.getByText('Log a sweat test first')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New test' })).toBeOnTheScreen();
});

test('opens with 60 minutes by default', async () => {
  await openPlan();

  expect(screen.getByRole('radio', { name: '1 h' })).toBeChecked();
});

test('opens with the last valid duration after a restart', async () => {
  const app = await openPlan();
  await fillInputs(app.user, { hours: '2', minutes: '15' });
  await fillInputs(app.user, { hours: '20' });
  const { user } = await restartApp(app);

  await pressButtons(user, 'Plan');

  expect(getInput('hours')).toHaveDisplayValue('2');
  expect(getInput('minutes')).toHaveDisplayValue('15');
});

test('marks the start of each 20-minute interval', async () => {
  const { user } = await openPlan();

  await selectOption(user, '1 h 30 min');

  const startTimes = screen.getAllByText(/^\d:\d\d$/).map((text) => text.props.children);
  expect(startTimes).toEqual(['0:00', '0:20', '0:40', '1:00', '1:20']);
});

test('keeps the full total and sip amount above the hourly limit', async () => {
  const { user } = await openPlan({ sessions: [createSessionWithRate(1500)] });

  await selectOption(user, '2 h');

  expect(screen.getByText('3,000 mL')).toBeOnTheScreen();
  expect(getGroup('Loss per 20 min')).toHaveTextContent(/500 mL$/);
});

test('shows the safer schedule above the hourly limit', async () => {
  const { user } = await openPlan({ sessions: [createSessionWithRate(1500)] });

  await selectOption(user, '2 h');

  expect(screen.getByText('Sip at most 470 mL at a time')).toBeOnTheScreen();
  expect(getGroup('Safer schedule')).toHaveTextContent(/470 mL each$/);
});

test('names sauna sessions as the reason for a safer schedule', async () => {
  const sessions = [createSessionWithRate(1800, { activity: 'sauna' }), createSessionWithRate(600)];

  await openPlan({ sessions });

  expect(getGroup('Sip at most 200 mL at a time')).toHaveTextContent(
    /Sauna sessions raise this rate/,
  );
});

test('says that the band has no sessions when it falls back', async () => {
  const { user } = await openPlan();

  await fillInputs(user, { temperature: '0' });

  expect(screen.getByText('No sessions in the cool band yet')).toBeOnTheScreen();
});

test('replaces the schedule with "No need to drink" when the sip amount is 0', async () => {
  const { user } = await openPlan({ sessions: [createSessionWithRate(100)] });

  await fillInputs(user, { hours: '', minutes: '10' });

  expect(screen.getByText('No need to drink')).toBeOnTheScreen();
  expect(screen.queryByText('Sip schedule')).not.toBeOnTheScreen();
});

test('adds the upper-limit note from 3 hours', async () => {
  const { user } = await openPlan();

  await selectOption(user, '3 h');

  expect(screen.getByText('Treat this as an upper limit')).toBeOnTheScreen();
});

test.each([
  { unitSystem: 'metric', rateMlPerH: 100, expected: 'About half a bottle of 500 mL' },
  { unitSystem: 'metric', rateMlPerH: 500, expected: 'About 1 bottle of 500 mL' },
  { unitSystem: 'metric', rateMlPerH: 2100, expected: 'About 3 bottles of 500 mL' },
  { unitSystem: 'imperial', rateMlPerH: 1000, expected: 'About 1.5 bottles of 20 fl oz' },
])(
  'shows "$expected" for an hour at $rateMlPerH mL/h',
  async ({ unitSystem, rateMlPerH, expected }) => {
    await openPlan({ sessions: [createSessionWithRate(rateMlPerH)], settings: { unitSystem } });

    expect(getGroup(expected)).toHaveTextContent(/Never drink so much that you gain weight\.$/);
  },
);

test('reads the temperature in °F in imperial', async () => {
  const { user } = await openPlan({ settings: { unitSystem: 'imperial' } });

  await fillInputs(user, { temperature: '71.6' });

  expect(screen.getByText('Warm band rate · 33.8 fl oz/h · 1 session')).toBeOnTheScreen();
});

test.each([
  { inputs: { hours: '11' }, expected: /^Duration must be from 10 min to 10 h/ },
  { inputs: { temperature: '60' }, expected: /^Temperature must be from -20 to 55 °C/ },
])('replaces the plan with the valid range for $inputs', async ({ inputs, expected }) => {
  const { user } = await openPlan();

  await fillInputs(user, inputs);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(screen.queryByText('Sips')).not.toBeOnTheScreen();
});
