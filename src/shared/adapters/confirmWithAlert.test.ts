import { Alert } from 'react-native';

import { confirmWithAlert } from './confirmWithAlert';

const CONFIRMATION = {
  title: 'Delete?',
  message: 'Message',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
};

test.each([
  { label: 'Delete', expected: true },
  { label: 'Cancel', expected: false },
])('resolves to $expected when $label is pressed', async ({ label, expected }) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

  expect(await confirmWithAlert(CONFIRMATION)).toBe(expected);
});

test('resolves to false when the Android back button dismisses the alert', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await confirmWithAlert(CONFIRMATION)).toBe(false);
});
