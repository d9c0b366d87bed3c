import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Waits for the control with `role` and accessible `name` inside `scope`, and presses it. */
export async function pressControl(role, name, scope = screen) {
  await fireEventAsync.press(await scope.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(name, isOn) {
  await fireEventAsync(await screen.findByRole('switch', { name }), 'valueChange', isOn);
}

/** Picks the Date `value` in an open DateTimeDialog, which has a confirm button only on iOS. */
export async function pickDateTime(value) {
  await fireEventAsync(await screen.findByTestId('dateTimePicker'), 'valueChange', {}, value);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}
