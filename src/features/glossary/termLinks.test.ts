import { parseTermLinks } from './termLinks';

const listLinks = (paragraphs) =>
  parseTermLinks(paragraphs).map((segments) => segments.filter((segment) => segment.termId));

test('splits a paragraph around a marked term', () => {
  expect(parseTermLinks(['The [Bed stone] lies still.'])).toEqual([
    [{ text: 'The ' }, { text: 'Bed stone', termId: 'bed-stone' }, { text: ' lies still.' }],
  ]);
});

test('takes the id after the bar', () => {
  expect(listLinks(['Eight [harps|harp].'])).toEqual([[{ text: 'harps', termId: 'harp' }]]);
});

test('does not link an unmarked word', () => {
  expect(listLinks(['Keep an eye on the horse.'])).toEqual([[]]);
});

test('links a term once across paragraphs', () => {
  expect(listLinks(['The [eye].', 'Two [eyes|eye] and a [land].'])).toEqual([
    [{ text: 'eye', termId: 'eye' }],
    [{ text: 'land', termId: 'land' }],
  ]);
});

test('shows a repeated term without its markup', () => {
  expect(parseTermLinks(['The [eye].', 'Two [eyes|eye].'])[1]).toEqual([
    { text: 'Two ' },
    { text: 'eyes' },
    { text: '.' },
  ]);
});
