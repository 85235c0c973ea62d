import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

import { renderApp } from '../helpers/renderApp';
import {
  BASIC_INPUTS,
  fillInputs,
  getInput,
  pickDateTime,
  pressButtons,
} from '../helpers/userActions';

const WEIGHT_RANGE_ERROR = 'Weight before must be from 20.0 to 300.0 kg.';

let user;

beforeEach(async () => {
  ({ user } = await renderApp());
  await pressButtons(user, 'New test');
});

test('shows no error while the first digits are typed', async () => {
  await user.type(getInput('weightBefore'), '7', { skipBlur: true });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows the error when the user leaves the field', async () => {
  await user.type(getInput('weightBefore'), '7');

  expect(screen.getByRole('alert')).toHaveTextContent(WEIGHT_RANGE_ERROR);
});

test('announces the error', async () => {
  await user.type(getInput('weightBefore'), '7');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(WEIGHT_RANGE_ERROR);
});

test('clears the error as soon as the text is valid', async () => {
  await user.type(getInput('weightBefore'), '7');

  await user.type(getInput('weightBefore'), '0', { skipBlur: true });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows no error while a previously valid field is edited', async () => {
  await user.type(getInput('weightBefore'), '70');

  await user.type(getInput('weightBefore'), '{Backspace}', { skipBlur: true });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows no duration error when the user leaves 0 hours to type the minutes', async () => {
  await fillInputs(user, { hours: '0' });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('asks for the fluid, with no error, when the weight after is higher', async () => {
  await fillInputs(user, { weightBefore: '70', weightAfter: '70.3' });

  expect(screen.getByText('Add the fluid you drank to see your rate')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('Save blocks a sweat loss of 0', async () => {
  await fillInputs(user, { weightBefore: '70', weightAfter: '70', minutes: '60' });

  await pressButtons(user, 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Loss must be positive. Check your weights and fluid.',
  );
});

test('Save on a blank form reveals the error of every required field', async () => {
  await pressButtons(user, 'Save');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter your weight before training.',
    'Enter your weight after training.',
    'Duration must be from 10 min to 10 h.',
  ]);
});

test('Save with errors shows a toast', async () => {
  await pressButtons(user, 'Save');

  expect(screen.getByText('Not saved yet. Check the highlighted fields.')).toBeOnTheScreen();
});

test('a successful Save hides the toast of an earlier attempt', async () => {
  await pressButtons(user, 'Save');
  await fillInputs(user, BASIC_INPUTS);

  await pressButtons(user, 'Save');

  expect(screen.queryByText(/^Not saved yet/)).not.toBeOnTheScreen();
});

test('Save focuses the first invalid input', async () => {
  await fillInputs(user, { weightBefore: '70' });

  await pressButtons(user, 'Save');

  const [focusedInput] = TextInput.prototype.focus.mock.contexts;
  expect(focusedInput.props['aria-label']).toBe('Weight after, kg');
});

test('Save keeps invalid text as it was typed', async () => {
  await fillInputs(user, { ...BASIC_INPUTS, weightBefore: '70.25' });

  await pressButtons(user, 'Save');

  expect(getInput('weightBefore')).toHaveDisplayValue('70.25');
});

test('shows an error for a time in the future', async () => {
  await pickDateTime(user, '2026-08-16T18:00:00.000Z');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That time is in the future/);
});

test('a fluid increment keeps invalid text', async () => {
  await user.type(getInput('fluid'), '1.5', { skipBlur: true });

  await pressButtons(user, 'Add 250 mL');

  expect(getInput('fluid')).toHaveDisplayValue('1.5');
});
