import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Stepper } from './Stepper';

function CountStepper({ initialValue }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Stepper
      label="Count"
      value={value}
      valueText={String(value)}
      valueWidth={40}
      steps={[1, 2, 3, 4, 5]}
      onValueChange={setValue}
    />
  );
}

const getIncreaseButton = () => screen.getByRole('button', { name: 'Increase Count' });
const waitOneRepeatInterval = () => act(() => jest.advanceTimersByTime(90));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('repeats while a button is held', async () => {
  await render(<CountStepper initialValue={1} />);

  await fireEvent(getIncreaseButton(), 'longPress');
  await waitOneRepeatInterval();
  await waitOneRepeatInterval();

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '4' });
});

test('stops repeating when the button is released', async () => {
  await render(<CountStepper initialValue={1} />);
  await fireEvent(getIncreaseButton(), 'longPress');

  await fireEvent(getIncreaseButton(), 'pressOut');
  await waitOneRepeatInterval();

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2' });
});

test.each([
  { initialValue: 1, name: 'Decrease Count' },
  { initialValue: 5, name: 'Increase Count' },
])('disables $name at $initialValue', async ({ initialValue, name }) => {
  await render(<CountStepper initialValue={initialValue} />);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  { name: 'Decrease Count', expected: '2' },
  { name: 'Increase Count', expected: '3' },
])('$name moves 2.9 to the adjacent step $expected', async ({ name, expected }) => {
  await render(<CountStepper initialValue={2.9} />);

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expected });
});
