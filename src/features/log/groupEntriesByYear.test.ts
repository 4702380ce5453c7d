import { buildLogEntry } from '../../../test/builders/logEntries';
import { groupEntriesByYear } from './groupEntriesByYear';

test('groups entries by year, newest date first', () => {
  const entries = ['2025-12-31', '2026-01-01', '2026-06-01'].map((date) => buildLogEntry({ date }));

  expect(groupEntriesByYear(entries)).toMatchObject([
    { key: '2026', data: [{ date: '2026-06-01' }, { date: '2026-01-01' }] },
    { key: '2025', data: [{ date: '2025-12-31' }] },
  ]);
});

test('orders entries of one date by createdAt, newest first', () => {
  const older = buildLogEntry({ createdAt: '2026-03-01T08:00:00.000Z' });
  const newer = buildLogEntry({ createdAt: '2026-03-01T09:00:00.000Z' });

  expect(groupEntriesByYear([older, newer])[0].data).toEqual([newer, older]);
});
