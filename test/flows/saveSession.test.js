import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { renderApp, restartApp } from '../helpers/renderApp';
import { readStoredValue } from '../helpers/storedValues';
import {
  answerDialog,
  BASIC_INPUTS,
  doublePressButton,
  fillInputs,
  pickDateTime,
  pressBack,
  pressButtons,
  selectOption,
  submitSessionForm,
} from '../helpers/userActions';

describe('Save', () => {
  const HIGH_RATE_INPUTS = { weightBefore: '70', weightAfter: '69', minutes: '10' };

  test('stores every field of the session', async () => {
    const { user, storage } = await renderApp();
    await pressButtons(user, 'New test');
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
    const { user, storage } = await renderApp();
    await pressButtons(user, 'New test');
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

  test('opens one confirmation for two fast presses', async () => {
    const { user } = await renderApp();
    await pressButtons(user, 'New test');
    await fillInputs(user, HIGH_RATE_INPUTS);

    await doublePressButton('Save');

    expect(Alert.alert).toHaveBeenCalledTimes(1);
  });

  test('asks for no confirmation at exactly 4,000 mL/h', async () => {
    const { user } = await renderApp();

    await submitSessionForm(user, { ...HIGH_RATE_INPUTS, minutes: '15' });

    expect(Alert.alert).not.toHaveBeenCalled();
  });
});
