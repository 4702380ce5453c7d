import { createSearch } from './text';

const records = [
  { id: 'bill', texts: ['Mill bill', 'pick'] },
  { id: 'burr', texts: ['French burr', 'Épernon'] },
  { id: 'evans', texts: ['Evans’s dress'] },
];
const searchRecords = createSearch(records, (record) => record.texts);

test.each([
  { query: '', expectedIds: ['bill', 'burr', 'evans'] },
  { query: '   ', expectedIds: ['bill', 'burr', 'evans'] },
  { query: 'fre', expectedIds: ['burr'] },
  { query: '  MILL   Bill ', expectedIds: ['bill'] },
  { query: 'millbill', expectedIds: ['bill'] },
  { query: 'mill-bill', expectedIds: ['bill'] },
  { query: 'burr french', expectedIds: ['burr'] },
  { query: 'epernon', expectedIds: ['burr'] },
  { query: "evans's", expectedIds: ['evans'] },
  { query: 'picks', expectedIds: ['bill'] },
  { query: 'dresses', expectedIds: ['evans'] },
  { query: 'french pick', expectedIds: [] },
  { query: 'billpick', expectedIds: [] },
  { query: 'b.+l', expectedIds: [] },
])('the query "$query" finds $expectedIds', ({ query, expectedIds }) => {
  expect(searchRecords(query).map((record) => record.id)).toEqual(expectedIds);
});
