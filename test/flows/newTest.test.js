import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { createSampleSession } from '../../dev/scenarios/sampleData';
import { renderApp, restartApp } from '../helpers/renderApp';
import { readStoredValue } from '../helpers/storedValues';
import {
  answerDialog,
  BASIC_INPUTS,
  doublePressButton,
  fillInputs,
  getInput,
  pickDateTime,
  pressBack,
  pressButtons,
  selectOption,
  submitSessionForm,
} from '../helpers/userActions';

async function openNewTest(storedValues) {
  const app = await renderApp(storedValues);
  await pressButtons(app.user, 'New test');
  return app;
}

describe('inputs', () => {
  test('the activity defaults to that of the latest session', async () => {
    await openNewTest({ sessions: [createSampleSession({ activity: 'hike' })] });

    expect(screen.getByRole('radio', { name: 'Hike' })).toBeChecked();
  });

  test('the fluid increments add to the typed amount', async () => {
    const { user } = await openNewTest();
    await fillInputs(user, { fluid: '300' });

    await pressButtons(user, 'Add 250 mL', 'Add 500 mL');

    expect(getInput('fluid')).toHaveDisplayValue('1050');
  });

  test('the ± button negates the temperature', async () => {
    const { user } = await openNewTest();
    await fillInputs(user, { ...BASIC_INPUTS, temperature: '5' });

    await pressButtons(user, 'Plus or minus sign', 'Save');

    expect(screen.getByText('Cool · -5 °C')).toBeOnTheScreen();
  });

  test('the footer shows the result as soon as the inputs are valid', async () => {
    const { user } = await openNewTest();

    await fillInputs(user, BASIC_INPUTS);

    expect(screen.getByText('1,500 mL/h')).toBeOnTheScreen();
    expect(screen.getByText('1.4% body mass lost')).toBeOnTheScreen();
  });

  test('the footer uses the danger color from a mass loss of 2%', async () => {
    const { user } = await openNewTest();

    await fillInputs(user, { ...BASIC_INPUTS, weightAfter: '68.6' });

    expect(screen.getByText('2.0% body mass lost')).toHaveStyle({ color: '#FF7A70' });
  });

  test('"How to test" expands to the protocol', async () => {
    const { user } = await openNewTest();

    await pressButtons(user, 'How to test');

    expect(screen.getByText(/^Train for 45 to 120 minutes/)).toBeOnTheScreen();
  });
});

describe('the unit switch', () => {
  test('converts the displayed text', async () => {
    const { user } = await openNewTest();
    await fillInputs(user, BASIC_INPUTS);

    await selectOption(user, 'lb');

    expect(screen.getByLabelText('Weight before, lb')).toHaveDisplayValue('154.3');
    expect(screen.getByLabelText('Fluid drunk, fl oz')).toHaveDisplayValue('16.9');
    expect(screen.getByLabelText('Temperature (optional), °F')).toHaveDisplayValue('75.2');
  });

  test('does not round the stored values', async () => {
    const { user, storage } = await openNewTest();
    await fillInputs(user, BASIC_INPUTS);
    await selectOption(user, 'lb');

    await pressButtons(user, 'Save');

    expect(readStoredValue(storage, 'sessions')).toMatchObject([
      { weightBeforeKg: 70, weightAfterKg: 69, fluidMl: 500, temperatureC: 24 },
    ]);
  });

  test('keeps the warning for 150.0 to 147.0 lb after a switch to kg', async () => {
    const { user } = await openNewTest({ settings: { unitSystem: 'imperial' } });
    await fillInputs(user, { weightBefore: '150.0', weightAfter: '147.0', minutes: '60' });
    await selectOption(user, 'kg');

    await pressButtons(user, 'Save');

    expect(screen.getByText('You lost 2.0% of your body mass')).toBeOnTheScreen();
  });

  test('changes the setting across a restart', async () => {
    const app = await openNewTest({ sessions: [createSampleSession()] });
    await selectOption(app.user, 'lb');

    await restartApp(app);

    expect(screen.getAllByText('50.7 fl oz/h')).toHaveLength(2);
  });
});

describe('Save', () => {
  const HIGH_RATE_INPUTS = { weightBefore: '70', weightAfter: '69', minutes: '10' };

  test('stores every field of the session', async () => {
    const { user, storage } = await openNewTest();
    await selectOption(user, 'Cycle');
    await fillInputs(user, { ...BASIC_INPUTS, note: ' Headwind ' });
    await pickDateTime(user, '2026-08-15T07:30:42.000Z');

    await pressButtons(user, 'Save');

    expect(readStoredValue(storage, 'sessions')).toEqual([
      {
        id: expect.stringMatching(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/),
        performedAt: '2026-08-15T07:30:00.000Z',
        activity: 'cycle',
        weightBeforeKg: 70,
        weightAfterKg: 69,
        fluidMl: 500,
        durationMin: 60,
        temperatureC: 24,
        note: 'Headwind',
        sweatLossMl: 1500,
        sweatRateMlPerH: 1500,
        massLossPct: 1.4,
        band: 'warm',
        createdAt: expect.stringMatching(/^2026-08-16T12:00/),
        updatedAt: expect.stringMatching(/^2026-08-16T12:00/),
      },
    ]);
  });

  test('stores a session that survives a restart', async () => {
    const app = await renderApp();
    await submitSessionForm(app.user, BASIC_INPUTS);

    await restartApp(app);

    expect(
      screen.getByLabelText('Latest sweat rate: Run, Aug 16, 2026, 1,500 mL/h, Warm'),
    ).toBeOnTheScreen();
  });

  test('stores one session for two fast presses', async () => {
    const { user, storage } = await openNewTest();
    await fillInputs(user, BASIC_INPUTS);

    await doublePressButton('Save');

    expect(readStoredValue(storage, 'sessions')).toHaveLength(1);
  });

  test('replaces the form with Result in the stack', async () => {
    const { user } = await renderApp();
    await submitSessionForm(user, BASIC_INPUTS);

    await pressBack();

    expect(screen.getByText('1 of 3 free')).toBeOnTheScreen();
  });

  test('stores nothing when a rate above 4,000 mL/h is not confirmed', async () => {
    const { user, storage } = await renderApp();
    await submitSessionForm(user, HIGH_RATE_INPUTS);

    await answerDialog('Check again');

    expect(readStoredValue(storage, 'sessions')).toBeNull();
  });

  test('stores a rate above 4,000 mL/h once it is confirmed', async () => {
    const { user } = await renderApp();
    await submitSessionForm(user, HIGH_RATE_INPUTS);

    await answerDialog('Save anyway');

    expect(screen.getByText('6,000 mL/h')).toBeOnTheScreen();
  });

  test('works again after the confirmation was declined', async () => {
    const { user, storage } = await renderApp();
    await submitSessionForm(user, HIGH_RATE_INPUTS);
    await answerDialog('Check again');
    await fillInputs(user, { minutes: '100' });

    await pressButtons(user, 'Save');

    expect(readStoredValue(storage, 'sessions')).toMatchObject([{ sweatRateMlPerH: 600 }]);
  });

  test('asks for no confirmation at exactly 4,000 mL/h', async () => {
    const { user } = await renderApp();

    await submitSessionForm(user, { ...HIGH_RATE_INPUTS, minutes: '15' });

    expect(Alert.alert).not.toHaveBeenCalled();
  });
});
