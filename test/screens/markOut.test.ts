import { screen } from '@testing-library/react-native';

import {
  buildDesignParams,
  LARGEST_DESIGN_PARAMS,
  SMALLEST_DESIGN_PARAMS,
} from '../builders/designs';
import { renderApp } from '../renderApp';
import { openTab, pressButton, selectOption } from '../userActions';

const TEN_BY_THREE_PARAMS = buildDesignParams({ harps: 10, furrowsPerHarp: 3, draftIn: 6 });

async function openMarkOut(params = buildDesignParams()) {
  const services = await renderApp({ currentDesign: params });
  await pressButton('Mark out');
  return services;
}

/** Returns the displayed chord, land width and furrow lengths, in that order. */
function getMeasurements() {
  return screen
    .getAllByLabelText(/^(Step [24]|Master|Journeyman|Prentice|Fly|Fifth):/)
    .map(({ props }) =>
      (props['aria-label'] ?? props.accessibilityLabel)
        .match(/\S+\s(in|mm)\b/)[0]
        .replace(/\s/, ' '),
    );
}

test.each([
  [
    '8 × 4',
    'Inches',
    buildDesignParams(),
    ['18⅜ in', '2⅞ in', '20¹¹⁄₁₆ in', '20⁷⁄₁₆ in', '14¹³⁄₁₆ in', '8³⁄₁₆ in'],
  ],
  [
    '8 × 4',
    'Millimetres',
    buildDesignParams(),
    ['467 mm', '73 mm', '525 mm', '519 mm', '376 mm', '207 mm'],
  ],
  [
    '10 × 3',
    'Inches',
    TEN_BY_THREE_PARAMS,
    ['14¹³⁄₁₆ in', '3³⁄₁₆ in', '25³⁄₁₆ in', '17¹⁵⁄₁₆ in', '9¹¹⁄₁₆ in'],
  ],
  ['10 × 3', 'Millimetres', TEN_BY_THREE_PARAMS, ['377 mm', '81 mm', '640 mm', '456 mm', '247 mm']],
  ['6 × 2', 'Inches', SMALLEST_DESIGN_PARAMS, ['12 in', '4³⁄₁₆ in', '9⅛ in', '8³⁄₁₆ in']],
  ['6 × 2', 'Millimetres', SMALLEST_DESIGN_PARAMS, ['305 mm', '106 mm', '232 mm', '207 mm']],
  [
    '16 × 5',
    'Inches',
    LARGEST_DESIGN_PARAMS,
    ['11¹¹⁄₁₆ in', '1³⁄₁₆ in', '29⅞ in', '24⁵⁄₁₆ in', '18⁹⁄₁₆ in', '12⅝ in', '6⁷⁄₁₆ in'],
  ],
  [
    '16 × 5',
    'Millimetres',
    LARGEST_DESIGN_PARAMS,
    ['297 mm', '30 mm', '759 mm', '618 mm', '472 mm', '321 mm', '164 mm'],
  ],
])(
  'shows the chord, land and lengths of the %s design in %s',
  async (_name, unitLabel, params, expected) => {
    await openMarkOut(params);

    await selectOption(unitLabel);

    expect(getMeasurements()).toEqual(expected);
  },
);

test('shows the total length to cut', async () => {
  await openMarkOut();

  expect(screen.getByLabelText('Total to cut: 512⅜ in')).toBeOnTheScreen();
});

describe.each([
  { rotationDirection: 'clockwise', side: 'right' },
  { rotationDirection: 'counterclockwise', side: 'left' },
])('a $rotationDirection dress', ({ rotationDirection, side }) => {
  beforeEach(() => openMarkOut(buildDesignParams({ rotationDirection })));

  test(`has its masters to the ${side} of the circle and the line`, async () => {
    await pressButton(/^Step 3/);

    expect(
      screen.getByText(new RegExp(`${side} side of the circle.*lies to the ${side} of it`)),
    ).toBeOnTheScreen();
  });

  test(`has its back edge on the ${side} in section`, () => {
    expect(
      screen.getByRole('img', { name: new RegExp(`back edge on the ${side}`) }),
    ).toBeOnTheScreen();
  });
});

test.each([
  { draftIn: 4.75, noticeCount: 0 },
  { draftIn: 5, noticeCount: 1 },
])(
  'shows $noticeCount notice that a $draftIn in draft misses a 10 in eye',
  async ({ draftIn, noticeCount }) => {
    await openMarkOut(buildDesignParams({ draftIn }));

    expect(screen.queryAllByText('The masters do not reach the eye')).toHaveLength(noticeCount);
  },
);

test('describes the crossing angle of each furrow', async () => {
  await openMarkOut();

  expect(
    screen.getByRole('img', { name: /Master from 106° to 19°.*Fly from \d+° to 82°/ }),
  ).toBeOnTheScreen();
});

test('keeps the display on', async () => {
  const { keepAwake } = await openMarkOut();

  expect(keepAwake.lockCount).toBe(1);
});

test('releases the display lock when another tab is opened', async () => {
  const { keepAwake } = await openMarkOut();

  await openTab('Log');

  expect(keepAwake.lockCount).toBe(0);
});
