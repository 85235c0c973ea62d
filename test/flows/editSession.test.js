import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { createSampleSession, createSessionWithRate } from '../../dev/scenarios/sampleData';
import { renderApp } from '../helpers/renderApp';
import {
  getChartDots,
  getGroup,
  getHistoryRowNames,
  LATEST_CARD_NAME,
} from '../helpers/screenQueries';
import { readStoredValue } from '../helpers/storedValues';
import {
  answerDialog,
  fillInputs,
  getInput,
  pickDateTime,
  pressBack,
  pressButtons,
} from '../helpers/userActions';

const WARM_RUN = createSampleSession({ performedAt: '2026-08-10T08:00:17.000Z' });
const COOL_HIKE = createSessionWithRate(600, {
  activity: 'hike',
  performedAt: '2026-08-05T08:00:00.000Z',
  temperatureC: 10,
});

/** Opens the Edit form of WARM_RUN. */
async function openEditForm(settings) {
  const app = await renderApp({
    sessions: [WARM_RUN, COOL_HIKE],
    settings: { isPro: true, ...settings },
  });
  await pressButtons(app.user, LATEST_CARD_NAME, 'Edit');
  return app;
}

async function saveAndReturnHome(user) {
  await pressButtons(user, 'Save');
  await pressBack();
}

test('saving recalculates and returns to Session detail', async () => {
  const { user } = await openEditForm();
  await fillInputs(user, { fluid: '800' });

  await pressButtons(user, 'Save');

  expect(getGroup('Sweat loss')).toHaveTextContent(/1,800 mL$/);
});

test('editing only the note in imperial changes no stored number', async () => {
  const { user, storage } = await openEditForm({ unitSystem: 'imperial' });
  await fillInputs(user, { note: 'Windy' });

  await pressButtons(user, 'Save');

  expect(readStoredValue(storage, 'sessions')).toEqual([
    { ...WARM_RUN, note: 'Windy', updatedAt: expect.stringMatching(/^2026-08-16/) },
    COOL_HIKE,
  ]);
});

describe('after the latest session is moved to an earlier date', () => {
  let user;

  beforeEach(async () => {
    ({ user } = await openEditForm());
    await pickDateTime(user, '2026-08-01T08:00:00.000Z');
    await saveAndReturnHome(user);
  });

  test('Home shows the other session as the latest', () => {
    expect(screen.getByLabelText(/^Latest sweat rate: Hike/)).toBeOnTheScreen();
  });

  test('History lists it last', async () => {
    await pressButtons(user, 'History');

    expect(getHistoryRowNames()).toEqual([
      'Hike, Aug 5, 2026, 600 mL/h, Cool',
      'Run, Aug 1, 2026, 1,500 mL/h, Warm',
    ]);
  });

  test('the chart plots its warm dot before the cool one', async () => {
    await pressButtons(user, 'Insights');

    expect(getChartDots().map((dot) => dot.fill)).toEqual(['#FFD66B', '#86B6FF']);
  });
});

describe('after a warm session is changed to 12 °C', () => {
  let user;

  beforeEach(async () => {
    ({ user } = await openEditForm());
    await fillInputs(user, { temperature: '12' });
    await saveAndReturnHome(user);
  });

  test('Insights counts it in the cool band', async () => {
    await pressButtons(user, 'Insights');

    expect(getGroup('Below 15 °C')).toHaveTextContent(/1,050 mL\/h2 sessions$/);
    expect(getGroup('22–28 °C')).toHaveTextContent(/—0 sessions$/);
  });

  test('a cool plan includes it', async () => {
    await pressButtons(user, 'Plan');

    await fillInputs(user, { temperature: '5' });

    expect(screen.getByText('Cool band rate · 1,050 mL/h · 2 sessions')).toBeOnTheScreen();
  });
});

describe('leaving the form', () => {
  test('asks nothing when there are no changes', async () => {
    await openEditForm();

    await pressBack();

    expect(Alert.alert).not.toHaveBeenCalled();
  });

  test('keeps the changes after "Keep editing"', async () => {
    const { user } = await openEditForm();
    await fillInputs(user, { fluid: '800' });
    await pressBack();

    await answerDialog('Keep editing');

    expect(getInput('fluid')).toHaveDisplayValue('800');
  });

  test('returns to the unchanged session after "Discard"', async () => {
    const { user } = await openEditForm();
    await fillInputs(user, { fluid: '800' });
    await pressBack();

    await answerDialog('Discard');

    expect(getGroup('Fluid drunk')).toHaveTextContent(/500 mL$/);
  });
});
