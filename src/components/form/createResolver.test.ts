import { z } from 'zod';

import { createResolver } from './createResolver';

const resolveForm = createResolver(
  z.object({ name: z.string().trim().min(1, 'Empty').min(2, 'Short'), count: z.number('Missing') }),
);

test('returns the parsed values of a valid form', () => {
  expect(resolveForm({ name: ' Wheat ', count: 1 })).toEqual({
    values: { name: 'Wheat', count: 1 },
    errors: {},
  });
});

test('returns the first issue of each invalid field', () => {
  expect(resolveForm({ name: '' }).errors).toMatchObject({
    name: { message: 'Empty' },
    count: { message: 'Missing' },
  });
});
