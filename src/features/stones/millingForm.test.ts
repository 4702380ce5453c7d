import { buildMillingSession, buildStone } from '../../../test/builders/stones';
import { createMillingFormValues, millingFormSchema } from './millingForm';

test.each([
  [{ hours: '' }, 'Enter the hours run.'],
  [{ hours: '0' }, 'Enter more than 0 hours.'],
  [{ hours: 'six' }, 'That is not a number. Use digits, such as 12.5.'],
  [{ date: '2999-01-01' }, 'The date cannot be in the future.'],
  [{ stoneIds: [] }, 'Choose at least one stone.'],
])('refuses %j with the message %j', (changes, message) => {
  const values = { date: '2025-01-01', hours: '6', stoneIds: ['bed'], ...changes };

  expect(millingFormSchema.safeParse(values).error.issues).toMatchObject([{ message }]);
});

test.each([
  { stoneId: 'runner', expected: ['bed', 'runner'] },
  { stoneId: 'spare', expected: ['spare'] },
  { stoneId: undefined, expected: ['quern'] },
])('selects $expected for stoneId $stoneId', ({ stoneId, expected }) => {
  const stones = ['bed', 'runner', 'quern', 'spare'].map((id) => buildStone({ id }));
  const sessions = [
    buildMillingSession({ date: '2025-02-01', stoneIds: ['quern'] }),
    buildMillingSession({ date: '2025-01-01', stoneIds: ['bed', 'runner', 'deleted'] }),
  ];

  expect(createMillingFormValues(stones, sessions, stoneId).stoneIds).toEqual(expected);
});

test('selects the only stone', () => {
  expect(createMillingFormValues([buildStone({ id: 'bed' })], []).stoneIds).toEqual(['bed']);
});
