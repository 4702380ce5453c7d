import { validateDesign } from '../dress/validateDesign';
import { findSource } from '../glossary/sources';
import { parseTermLinks } from '../glossary/termLinks';
import { findTerm } from '../glossary/terms';
import { atlasContent, findAtlasEntry, searchAtlasEntries } from './atlasEntries';

const entries = atlasContent.records;

function listLinkedTermIds(entry) {
  return parseTermLinks([entry.body])
    .flat()
    .flatMap((segment) => segment.termId ?? []);
}

test('every bundled entry is valid', () => {
  expect(atlasContent.invalidRecords).toEqual([]);
});

test('has sixteen distinct ids', () => {
  expect(new Set(entries.map((entry) => entry.id)).size).toBe(16);
});

test('the three straight dresses have presets without design errors', () => {
  const presetErrors = entries
    .filter((entry) => entry.benchPreset)
    .map((entry) => [entry.id, validateDesign(entry.benchPreset)]);

  expect(presetErrors).toEqual([
    ['quarter-dress', []],
    ['three-furrow-dress', []],
    ['two-furrow-dress', []],
  ]);
});

test.each([
  { name: 'related entry', listIds: (entry) => entry.relatedIds, findRecord: findAtlasEntry },
  { name: 'source', listIds: (entry) => entry.sourceIds, findRecord: findSource },
  { name: 'term link', listIds: listLinkedTermIds, findRecord: findTerm },
])('every $name resolves', ({ listIds, findRecord }) => {
  expect(entries.flatMap(listIds).filter((id) => !findRecord(id))).toEqual([]);
});

test.each([
  { name: 'words', min: 150, max: 250, countItems: (entry) => entry.body.split(/\s+/).length },
  { name: 'facts', min: 4, max: 6, countItems: (entry) => entry.facts.length },
  { name: 'related entries', min: 2, max: 4, countItems: (entry) => entry.relatedIds.length },
  { name: 'sources', min: 1, max: 12, countItems: (entry) => entry.sourceIds.length },
])('every entry has $min to $max $name', ({ min, max, countItems }) => {
  const outliers = entries.filter((entry) => countItems(entry) < min || countItems(entry) > max);

  expect(outliers.map((entry) => entry.id)).toEqual([]);
});

test.each([
  { query: 'buhr', expectedIds: ['french-burr'] },
  { query: 'pick', expectedIds: ['mill-bill'] },
  { query: 'la ferte', expectedIds: ['french-burr'] },
  { query: 'quarter', expectedIds: ['quarter-dress', 'three-furrow-dress', 'two-furrow-dress'] },
  { query: 'grits', expectedIds: ['french-burr', 'peak-grit', 'cullin', 'composite'] },
])('the query $query finds $expectedIds', ({ query, expectedIds }) => {
  expect(searchAtlasEntries(query).map((entry) => entry.id)).toEqual(expectedIds);
});
