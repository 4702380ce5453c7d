import { BACKUP_V1_TEXT } from '../../../test/backupHarness';
import { buildBackupText } from '../../../test/builders/backups';
import { buildStone } from '../../../test/builders/stones';
import { parseBackup } from './parseBackup';

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

const content = JSON.parse(BACKUP_V1_TEXT);

test.each([
  ['CRLF line ends', BACKUP_V1_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', BACKUP_V1_TEXT.replaceAll('\n', '\r')],
  ['tab indentation', JSON.stringify(content, null, '\t')],
  ['no indentation', JSON.stringify(content)],
  ['reversed key order', JSON.stringify(content, reverseKeys)],
  ['a byte order mark', `\ufeff${BACKUP_V1_TEXT}`],
])('reads the same backup from a file with %s', (_description, text) => {
  expect(parseBackup(text)).toEqual({ backup: parseBackup(BACKUP_V1_TEXT).backup });
});

test.each([
  ['no content', 'empty', ''],
  ['only a byte order mark and a line end', 'empty', '\ufeff\r\n'],
  ['half of a backup', 'malformed', BACKUP_V1_TEXT.slice(0, 4000)],
  ['one character of a backup', 'malformed', '{'],
  ['a collection that is not an array', 'malformed', buildBackupText({ stones: {} })],
  ['no format version', 'malformed', buildBackupText({}, { formatVersion: undefined })],
  ['the JSON of another app', 'notBackup', '{"formatVersion":7,"notes":[]}'],
  ['a JSON array', 'notBackup', '[]'],
  ['JSON null', 'notBackup', 'null'],
  ['plain text', 'notBackup', 'date,stone'],
  ['a newer format', 'newerFormat', '{"format":"raddle-backup","formatVersion":2}'],
  ['Latin-1 text', 'notUtf8', Buffer.from(BACKUP_V1_TEXT, 'latin1').toString()],
  ['UTF-16 text', 'notUtf8', Buffer.from('\ufeff{}', 'utf16le').toString()],
])('refuses a file with %s as %s', (_description, errorCode, text) => {
  expect(parseBackup(text)).toEqual({ errorCode });
});

describe('a file with invalid records and values', () => {
  const { backup } = parseBackup(
    buildBackupText(
      { stones: [null, buildStone(), { id: 'incomplete' }] },
      { values: { settings: 'invalid' } },
    ),
  );

  test('keeps the valid records', () => {
    expect(backup.collections.stones).toEqual([buildStone()]);
  });

  test('counts the invalid ones', () => {
    expect(backup.invalidCount).toBe(3);
  });
});

test('skips quarantined text that is too large for one storage key', () => {
  const quarantine = { designs: ['a'.repeat(2_000_000), 'small'] };

  expect(parseBackup(buildBackupText({}, { quarantine })).backup.quarantine.designs).toEqual([
    'small',
  ]);
});
