import { screen } from '@testing-library/react-native';

import { createSampleSession } from '../../dev/scenarios/sampleData';
import { renderApp, restartApp } from '../helpers/renderApp';
import { readStoredValue } from '../helpers/storedValues';
import {
  BASIC_INPUTS,
  fillInputs,
  getInput,
  pressButtons,
  selectOption,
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
