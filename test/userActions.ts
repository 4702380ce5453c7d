import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The role and label of a tab differ between the platforms; its test id does not. */
export async function openTab(title) {
  await fireEvent.press(screen.getByTestId(`${title} tab`));
}

/** Moves an adjustable control by stepCount screen reader actions; a negative count decrements. */
export async function adjustInput(name, stepCount) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    await fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}
