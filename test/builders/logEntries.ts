import type { LogEntry } from '../../src/features/log/logEntry';

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'entry-1',
    stoneId: null,
    stoneName: 'Wheat runner',
    date: '2026-03-01',
    kind: 'full dress',
    params: null,
    hoursSinceLast: null,
    tools: [],
    proofId: null,
    notes: '',
    createdAt: '2026-03-01T12:00:00.000Z',
    updatedAt: '2026-03-01T12:00:00.000Z',
    ...overrides,
  };
}
