import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../helpers/renderApp';
import { getGroup } from '../helpers/screenQueries';
import { BASIC_INPUTS, pressButtons, submitSessionForm } from '../helpers/userActions';

const MASS_GAIN_INPUTS = { ...BASIC_INPUTS, weightAfter: '70.3', fluid: '1000' };

let user;

beforeEach(async () => {
  ({ user } = await renderApp());
});

test('shows the mass lost in kg', async () => {
  await submitSessionForm(user, BASIC_INPUTS);

  expect(getGroup('Body mass lost')).toHaveTextContent(/1\.0 kg/);
});

test('shows the share of the loss that was replaced', async () => {
  await submitSessionForm(user, BASIC_INPUTS);

  expect(getGroup('You replaced')).toHaveTextContent(/33\.3 %$/);
});

test('recommends 1.5 L per kg lost for recovery', async () => {
  await submitSessionForm(user, { ...BASIC_INPUTS, weightAfter: '68.7' });

  expect(screen.getByText('Drink about 1,950 mL to recover')).toBeOnTheScreen();
});

test('announces the dehydration warning', async () => {
  await submitSessionForm(user, { ...BASIC_INPUTS, weightAfter: '68.6' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You lost 2.0% of your body mass',
  );
});

test('shows a mass gain as a positive amount gained', async () => {
  await submitSessionForm(user, MASS_GAIN_INPUTS);

  expect(getGroup('Body mass gained')).toHaveTextContent(/gained0\.3 kg/);
});

test('replaces the recovery note with a caution after a mass gain', async () => {
  await submitSessionForm(user, MASS_GAIN_INPUTS);

  expect(screen.getByText('You drank more than you sweated')).toBeOnTheScreen();
  expect(screen.queryByText(/to recover$/)).not.toBeOnTheScreen();
});

test.each([
  { minutes: '29', expectedCount: 1 },
  { minutes: '30', expectedCount: 0 },
])(
  'shows $expectedCount short-test notes for $minutes minutes',
  async ({ minutes, expectedCount }) => {
    await submitSessionForm(user, { ...BASIC_INPUTS, minutes });

    expect(screen.queryAllByText('Short tests are rough')).toHaveLength(expectedCount);
  },
);

test('Done returns to Home when the test was started from History', async () => {
  await pressButtons(user, 'History');
  await submitSessionForm(user, BASIC_INPUTS);

  await pressButtons(user, 'Done');

  expect(screen.getByText('1 of 3 free')).toBeOnTheScreen();
});

test('"Plan next session" opens a plan from the new session', async () => {
  await submitSessionForm(user, BASIC_INPUTS);

  await pressButtons(user, 'Plan next session');

  expect(screen.getByText('Overall rate · 1,500 mL/h · 1 session')).toBeOnTheScreen();
});
