import { DARK_COLORS, LIGHT_COLORS, PANEL_COLOR } from './colors';

/** Relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLOR_NAMES = ['text', 'textMuted', 'accent', 'success', 'warning', 'danger'];
const COLOR_NAME_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap((text) =>
    ['background', 'surface', 'fill'].map((background) => [text, background]),
  ),
  ['onAccent', 'accent'],
  ['onSelectedFill', 'selectedFill'],
  ['success', 'successFill'],
  ['warning', 'warningFill'],
  ['danger', 'dangerFill'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  test.each(COLOR_NAME_PAIRS)('has a contrast of 4.5 for %s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(TEXT_COLOR_NAMES)('a panel has a contrast of 4.5 for %s', (text) => {
  expect(calculateContrast(DARK_COLORS[text], PANEL_COLOR)).toBeGreaterThanOrEqual(4.5);
});
