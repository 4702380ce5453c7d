import type { MillingSession } from '../../src/features/stones/millingSession';
import type { Stone } from '../../src/features/stones/stone';

export function buildStone(overrides: Partial<Stone> = {}): Stone {
  return {
    id: 'stone-1',
    name: 'Wheat runner',
    role: 'runner',
    stoneType: 'frenchBurr',
    diameterIn: 48,
    createdAt: '2026-01-01T12:00:00.000Z',
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildMillingSession(overrides: Partial<MillingSession> = {}): MillingSession {
  return {
    id: 'session-1',
    date: '2026-04-01',
    hours: 6,
    stoneIds: ['stone-1'],
    createdAt: '2026-04-01T12:00:00.000Z',
    updatedAt: '2026-04-01T12:00:00.000Z',
    ...overrides,
  };
}
