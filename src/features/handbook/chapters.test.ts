import { findAtlasEntry } from '../atlas/atlasEntries';
import { findSource } from '../glossary/sources';
import { parseTermLinks } from '../glossary/termLinks';
import { findTerm } from '../glossary/terms';
import { getChapterCover } from './chapterCovers';
import { chapterContent, FIGURE_IDS, FIRST_CHAPTER_ID, summarizeReading } from './chapters';

const chapters = chapterContent.records;

function listTermIds(chapter) {
  return parseTermLinks(chapter.blocks.filter((block) => typeof block === 'string'))
    .flat()
    .flatMap((segment) => segment.termId ?? []);
}

const listEntryIds = (chapter) => chapter.blocks.flatMap((block) => block.entryIds ?? []);
const listFigureIds = (chapter) => chapter.blocks.flatMap((block) => block.figureId ?? []);

function countWords(chapter) {
  return chapter.blocks
    .flatMap((block) => (typeof block === 'string' ? block : (block.text ?? [])))
    .join(' ')
    .split(' ').length;
}

test('every bundled chapter is valid', () => {
  expect(chapterContent.invalidRecords).toEqual([]);
});

test('has eight distinct ids', () => {
  expect(new Set(chapters.map((chapter) => chapter.id)).size).toBe(8);
});

test('FIRST_CHAPTER_ID is the id of the first record', () => {
  expect(chapters[0].id).toBe(FIRST_CHAPTER_ID);
});

test.each(chapters)('the chapter $id has 400 to 700 words', (chapter) => {
  expect(countWords(chapter)).toBeGreaterThanOrEqual(400);
  expect(countWords(chapter)).toBeLessThanOrEqual(700);
});

test.each(chapters)('the chapter $id has a drawing', (chapter) => {
  expect([...listFigureIds(chapter), ...listEntryIds(chapter)]).not.toEqual([]);
});

test('each figure appears exactly once', () => {
  expect(chapters.flatMap(listFigureIds)).toEqual(FIGURE_IDS);
});

test.each([
  { name: 'term link', listIds: listTermIds, findRecord: findTerm },
  { name: 'Atlas link', listIds: listEntryIds, findRecord: findAtlasEntry },
  { name: 'source', listIds: (chapter) => chapter.sourceIds, findRecord: findSource },
  { name: 'cover', listIds: (chapter) => chapter.id, findRecord: getChapterCover },
])('every $name resolves', ({ listIds, findRecord }) => {
  expect(chapters.flatMap(listIds).filter((id) => !findRecord(id))).toEqual([]);
});

test('the reading summary ignores unknown and repeated ids', () => {
  expect(summarizeReading(['face', 'wear', 'face', 'removed'])).toEqual({
    fraction: 0.25,
    text: '2 of 8 chapters read',
  });
});
