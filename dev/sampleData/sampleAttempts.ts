import { buildScoredAttempt } from '../../test/builders/testAttempts';

export const SAMPLE_ATTEMPTS = [
  buildScoredAttempt(
    [
      'quarter-dress',
      'two-furrow-dress',
      'evans-dress',
      'radial-dress',
      'cullin',
      'mill-bill',
      'proof-staff',
      'furrow-strips',
    ],
    { id: 'sample-attempt-1', at: '2026-09-12T19:05:00.000Z' },
  ),
  buildScoredAttempt(['two-furrow-dress', 'evans-dress', 'peak-grit', 'furrow-strips'], {
    id: 'sample-attempt-2',
    at: '2026-10-03T08:40:00.000Z',
  }),
  buildScoredAttempt(['sickle-dress', 'evans-dress', 'composite', 'mill-bill', 'quill-stick'], {
    id: 'sample-attempt-3',
    at: '2026-10-25T20:15:00.000Z',
  }),
  buildScoredAttempt(['quarter-dress', 'french-burr', 'paint-staff'], {
    id: 'sample-attempt-4',
    at: '2026-11-15T17:30:00.000Z',
  }),
];
