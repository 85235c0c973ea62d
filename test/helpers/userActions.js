import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert, NativeModules, Platform } from 'react-native';

import { flushWrites } from './renderApp';

/** The inputs of a warm run that loses 1.4% of body mass at 1,500 mL/h. */
export const BASIC_INPUTS = {
  weightBefore: '70.0',
  weightAfter: '69.0',
  fluid: '500',
  minutes: '60',
  temperature: '24',
};

const INPUT_LABELS = {
  weightBefore: /^Weight before/,
  weightAfter: /^Weight after/,
  fluid: /^Fluid drunk/,
  hours: 'Hours',
  minutes: 'Minutes',
  temperature: /^Temperature/,
  note: /^Note/,
};

export function getInput(inputName) {
  return screen.getByLabelText(INPUT_LABELS[inputName]);
}

/** Presses the buttons with the accessible `names`, in order. */
export async function pressButtons(user, ...names) {
  for (const name of names) await user.press(screen.getByRole('button', { name }));
  await flushWrites();
}

export async function selectOption(user, name) {
  await user.press(screen.getByRole('radio', { name }));
  await flushWrites();
}

/** Presses a button twice before the app can render the result of the first press. */
export async function doublePressButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushWrites();
}

/** Replaces the text of each named input, and leaves the input. */
export async function fillInputs(user, textsByInputName) {
  for (const [inputName, text] of Object.entries(textsByInputName)) {
    await user.paste(getInput(inputName), text);
  }
  await flushWrites();
}

/** Opens New test, fills its inputs and presses Save. */
export async function submitSessionForm(user, textsByInputName) {
  await pressButtons(user, 'New test');
  await fillInputs(user, textsByInputName);
  await pressButtons(user, 'Save');
}

/** Presses the button with `buttonText` in the latest system dialog. */
export async function answerDialog(buttonText) {
  const [, , buttons] = Alert.alert.mock.lastCall;
  await act(async () => buttons.find((button) => button.text === buttonText).onPress());
  await flushWrites();
}

/** Presses the native header's back button, which has no element in the React tree. */
export async function pressBack() {
  const topScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  await act(async () => fireEvent(topScreen, 'headerBackButtonClicked'));
}

/** Chooses `isoTimestamp` in the platform's native date and time picker. */
export async function pickDateTime(user, isoTimestamp) {
  const timestamp = Date.parse(isoTimestamp);
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    NativeModules.RNCTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp });
    await pressButtons(user, /^Date and time/);
    return;
  }
  await pressButtons(user, /^Date and time/);
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await pressButtons(user, 'Done');
}
