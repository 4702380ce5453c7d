import { atlasContent } from '../atlas/atlasEntries';
import questionsJson from './content/questions.json';
import { parseQuestions, questionContent } from './questions';

const questions = questionContent.records;

// Stored attempts hold indexes into this table, so reordering it corrupts every past review.
// Each row is a question's id, its correctIndex and a keyword from each of its options.
const BUNDLED_ORDER = [
  ['marked-furrow', 2, ['master', 'journeyman', 'prentice', 'fly']],
  ['porous-stone', 0, ['cutting edges', 'carry meal', 'lower speed', 'too weak']],
  ['narrow-harps', 3, ['Too few', 'own draft', 'coarse meal', 'Little land']],
  ['curved-furrows', 1, ['more fully', 'faster', 'either way', 'without crossing']],
  ['growing-draft', 0, ['rim', 'eye', 'one draft', 'do away']],
  ['paired-spokes', 2, ['outward', 'inward', 'at once', 'right angles']],
  ['white-flour', 1, ['too fine', 'flakes', 'dust', 'joints']],
  ['shed-grains', 3, ['polishes', 'depth', 'scours', 'quartz']],
  ['pitted-stone', 2, ['burr', 'Peak', 'Cullin', 'Composite']],
  ['speckled-stone', 0, ['cement', 'sandstone', 'plaster', 'lava']],
  ['sharpest-bill', 1, ['bottom', 'feather edge', 'back edge', 'hollow']],
  ['wedged-steel', 3, ['gives', 'axe', 'damp', 'blunt']],
  ['red-patches', 0, ['is red', 'is clean', 'Wedge', 'Deepen']],
  ['iron-bar', 2, ['face', 'spindle', 'paint staff', 'runner']],
  ['side-of-circle', 1, ['lands', 'reverse', 'runner', 'draft']],
  ['uneven-scratch', 3, ['runner', 'quill', 'furrows', 'spindle']],
] as const;

test('questions and options keep the order that stored attempts refer to', () => {
  const expectedRows = BUNDLED_ORDER.map(([id, correctIndex, keywords]) => [
    id,
    correctIndex,
    keywords.map((keyword) => expect.stringContaining(keyword)),
  ]);

  expect(questionsJson.map(({ id, correctIndex, options }) => [id, correctIndex, options])).toEqual(
    expectedRows,
  );
});

test('all 16 bundled questions are valid', () => {
  expect(questions).toHaveLength(16);
});

test('each Atlas entry has one question', () => {
  const entryIds = atlasContent.records.map(({ id }) => id);

  expect(questions.map(({ atlasId }) => atlasId).sort()).toEqual(entryIds.sort());
});

test.each([
  { extreme: 'longest', selectLength: Math.max },
  { extreme: 'shortest', selectLength: Math.min },
])('choosing the $extreme option scores no better than chance', ({ selectLength }) => {
  const guessedQuestions = questions.filter(({ options, correctIndex }) => {
    const lengths = options.map((option) => option.length);
    return lengths[correctIndex] === selectLength(...lengths);
  });

  expect(guessedQuestions.length).toBeLessThanOrEqual(4);
});

test.each(BUNDLED_ORDER)(
  'the text alternative of %s omits the answer',
  (id, correctIndex, keywords) => {
    const question = questions.find((record) => record.id === id);

    expect(question?.drawingDescription).not.toMatch(new RegExp(keywords[correctIndex], 'i'));
  },
);

describe.each([
  { defect: 'three options', overrides: { options: ['A', 'B', 'C'] } },
  { defect: 'correctIndex 4', overrides: { correctIndex: 4 } },
  { defect: 'an unknown atlasId', overrides: { atlasId: 'granite' } },
  { defect: 'markedFurrowIndex 4', overrides: { markedFurrowIndex: 4 } },
])('a question with $defect', ({ overrides }) => {
  const elements = [{ ...questionsJson[0], ...overrides }, ...questionsJson.slice(1, 3)];

  test('is reported as invalid', () => {
    expect(parseQuestions(elements).invalidRecords).toMatchObject([{ id: 'marked-furrow' }]);
  });

  test('does not shift the bundledIndex of later questions', () => {
    expect(parseQuestions(elements).records).toMatchObject([
      { bundledIndex: 1 },
      { bundledIndex: 2 },
    ]);
  });
});

test('a seventeenth question is invalid', () => {
  const { invalidRecords } = parseQuestions([
    ...questionsJson,
    { ...questionsJson[0], id: 'extra' },
  ]);

  expect(invalidRecords).toMatchObject([{ id: 'extra' }]);
});
