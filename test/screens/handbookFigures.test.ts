import { screen } from '@testing-library/react-native';

import { renderChapter } from '../flows/handbook';
import { adjustInput, pressButton, selectOption } from '../userActions';

const getSlider = (name) => screen.getByRole('adjustable', { name });

test.each([
  { chapterId: 'grinding', name: 'The grain', stepCount: 3, text: 'Is sheared' },
  { chapterId: 'wear', name: 'Hours of work', stepCount: 3, text: 'Dull and hot' },
  { chapterId: 'proof', name: 'The staff', stepCount: 5, text: 'Four high spots' },
  { chapterId: 'dressing', name: 'The runner', stepCount: 4, text: 'Is face up' },
  { chapterId: 'dressing', name: 'The face', stepCount: 4, text: 'Cracked' },
])(
  'a screen reader moves $name to $text in $stepCount steps',
  async ({ chapterId, name, stepCount, text }) => {
    await renderChapter(chapterId);

    await adjustInput(name, stepCount);

    expect(getSlider(name)).toHaveAccessibilityValue({ text });
  },
);

test('choosing a part of the face describes it', async () => {
  await renderChapter('face');

  await selectOption('Cracking');

  expect(screen.getByText(/^Fine lines on the lands of the skirt/)).toBeOnTheScreen();
});

test('a draft of 4½ in crosses at 44° at 12 in from the center', async () => {
  await renderChapter('draft');

  await adjustInput('Draft', 4);

  expect(screen.getByRole('img', { name: /^Crossing angle 44°/ })).toBeOnTheScreen();
});

test('the draft figure steps in millimeters', async () => {
  await renderChapter('draft', { settings: { unitSystem: 'millimeters', appearance: 'system' } });

  await adjustInput('Draft', -1);

  expect(getSlider('Draft')).toHaveAccessibilityValue({ text: '100 mm' });
});

test('the master of an anticlockwise dress passes left of the center', async () => {
  await renderChapter('draft');

  await selectOption('Anticlockwise');

  expect(screen.getByText('The master passes left of the centre.')).toBeOnTheScreen();
});

test('the high spots cannot be chipped off before the sweep is complete', async () => {
  await renderChapter('proof');

  await adjustInput('The staff', 4);

  expect(screen.getByRole('button', { name: 'Chip off the red' })).toBeDisabled();
});

test('the marks spread after the high spots are chipped off', async () => {
  await renderChapter('proof');
  await adjustInput('The staff', 5);

  await pressButton('Chip off the red');
  await adjustInput('The staff', 5);

  expect(getSlider('The staff')).toHaveAccessibilityValue({ text: 'The marks spread' });
});
