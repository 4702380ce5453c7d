/** Returns the text of a backup file. overrides replaces top-level fields. */
export function buildBackupText(
  collections: Record<string, unknown> = {},
  overrides: Record<string, unknown> = {},
): string {
  return JSON.stringify({
    format: 'raddle-backup',
    formatVersion: 1,
    createdAt: '2026-12-31T12:00:00.000Z',
    collections,
    ...overrides,
  });
}
