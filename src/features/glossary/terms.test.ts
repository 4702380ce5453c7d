import { searchTerms, termContent } from './terms';

const names = termContent.records.map((term) => term.name);

test('every bundled term is valid', () => {
  expect(termContent.invalidRecords).toEqual([]);
});

test('has at least 60 distinct terms', () => {
  expect(new Set(names).size).toBeGreaterThanOrEqual(60);
});

test('lists each term once, from A to Z', () => {
  expect(names).toEqual([...new Set(names)].sort());
});

test('each id is derived from its name', () => {
  expect(termContent.records.map((term) => term.id)).toEqual(
    names.map((name) => name.toLowerCase().replaceAll(' ', '-')),
  );
});

test.each([
  { query: 'damsel', expectedNames: ['Damsel'] },
  { query: 'tiver', expectedNames: ['Raddle'] },
  { query: 'draught', expectedNames: ['Draft', 'Draft circle'] },
])('the query $query finds $expectedNames', ({ query, expectedNames }) => {
  expect(searchTerms(query).map((term) => term.name)).toEqual(expectedNames);
});
