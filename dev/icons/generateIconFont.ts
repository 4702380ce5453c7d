import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

/** The full set would add a 1.3 MB font and 177 kB of bytecode to the app. */
const ICON_NAMES = [
  'alert-circle-outline',
  'alert-outline',
  'backup-restore',
  'book-open-page-variant-outline',
  'calendar-blank-outline',
  'camera-iris',
  'cellphone-arrow-down',
  'cellphone-off',
  'check',
  'check-circle',
  'check-circle-outline',
  'chevron-down',
  'chevron-right',
  'chevron-up',
  'circle-double',
  'clock-outline',
  'close',
  'close-circle',
  'cog-outline',
  'content-save-outline',
  'crosshairs-gps',
  'file-restore-outline',
  'format-list-bulleted',
  'format-list-numbered',
  'hammer-wrench',
  'help-circle-outline',
  'information-outline',
  'magnify',
  'math-compass',
  'minus',
  'notebook-outline',
  'notebook-remove-outline',
  'pause',
  'pencil-outline',
  'pickaxe',
  'play',
  'plus',
  'plus-circle',
  'restart',
  'restore',
  'rotate-3d-variant',
  'rotate-left',
  'rotate-right',
  'school-outline',
  'spirit-level',
  'trash-can-outline',
];

const styleSheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');

function findCodePoint(iconName: string): number {
  const match = new RegExp(`\\.mdi-${iconName}::before {\\s+content: "\\\\(\\w+)"`).exec(
    styleSheet,
  );
  if (!match?.[1]) throw new RangeError(`Material Design Icons has no icon "${iconName}"`);
  return Number.parseInt(match[1], 16);
}

async function generateIconFont(): Promise<void> {
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, findCodePoint(name)]));
  const fullFont = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const characters = String.fromCodePoint(...Object.values(glyphs));

  writeFileSync(
    'assets/icons.ttf',
    await subsetFont(fullFont, characters, { targetFormat: 'sfnt' }),
  );
  writeFileSync('src/shared/theme/iconGlyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
}

void generateIconFont();
