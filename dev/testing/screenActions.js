import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with `role` and `name`, presses it, and lets its effects settle. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Deletes a list row as a screen reader would; browser tests cover the swipe. */
export async function deleteRow(name) {
  fireEvent(
    await screen.findByRole('button', { name }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );
}
