import fc from 'fast-check';

import { buildLogEntry } from '../../../test/builders/logEntries';
import { buildStone } from '../../../test/builders/stones';
import { listUndoToasts, loadLogStores, runUndo } from '../../../test/logStores';
import { deleteEntry, saveEntry } from './entryActions';
import { deleteStone } from './stoneActions';

/** The real stores beside a model of the expected notes by entry id, in memory and in storage. */
async function createSimulation() {
  const { stores, storage, reloadStores } = await loadLogStores({ stones: [buildStone()] });
  const model = { memory: new Map(), stored: new Map(), deletions: [], isStorageFull: false };
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    model.isStorageFull ? Promise.reject(new Error('Storage is full')) : setItem(key, value);
  return { stores, reloadStores, model };
}

function writeModel(model) {
  if (!model.isStorageFull) model.stored = new Map(model.memory);
}

const OPERATIONS = {
  async saveEntry({ stores, model }, { id, notes }) {
    await saveEntry(stores, id, buildLogEntry({ notes, stoneId: 'stone-1' }));
    model.memory.set(id, notes);
    writeModel(model);
  },
  async deleteEntry({ stores, model }, { id }) {
    await deleteEntry(stores, id);
    if (!model.memory.has(id)) return;
    model.deletions = model.deletions.filter((deletion) => deletion.id !== id);
    model.deletions.push({ id, notes: model.memory.get(id) });
    model.memory.delete(id);
    writeModel(model);
  },
  async undoDeletion({ stores, model }, { index }) {
    if (model.deletions.length === 0) return;
    const toastIndex = index % model.deletions.length;
    await runUndo(stores, listUndoToasts(stores)[toastIndex]);
    const [{ id, notes }] = model.deletions.splice(toastIndex, 1);
    if (!model.memory.has(id)) model.memory.set(id, notes);
    writeModel(model);
  },
  async deleteStone({ stores, model }) {
    await deleteStone(stores, 'stone-1');
    writeModel(model);
  },
  toggleWriteFailures({ model }) {
    model.isStorageFull = !model.isStorageFull;
  },
  async retryWrites({ stores, model }) {
    await stores.persistence.flushWrites();
    writeModel(model);
  },
  async restartApp(simulation) {
    simulation.stores = await simulation.reloadStores();
    simulation.model.memory = new Map(simulation.model.stored);
    simulation.model.deletions = [];
  },
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom('saveEntry', 'deleteEntry', ...Object.keys(OPERATIONS)),
  id: fc.constantFrom('a', 'b', 'c'),
  notes: fc.string({ unit: 'grapheme' }),
  index: fc.nat(2),
});

/** Returns the actual and the expected [id, notes] pairs after each step and a final restart. */
async function runSteps(steps) {
  const simulation = await createSimulation();
  const actual = [];
  const expected = [];
  for (const step of [...steps, { operation: 'restartApp' }]) {
    await OPERATIONS[step.operation](simulation, step);
    const { records } = simulation.stores.log.getState();
    actual.push(records.map(({ id, notes }) => [id, notes]).sort());
    expected.push([...simulation.model.memory].sort());
  }
  return { actual, expected };
}

// A killed app runs no debounced write.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('random adds, edits, deletes, undos, failed writes and restarts lose no saved entry', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), async (steps) => {
      const { actual, expected } = await runSteps(steps);

      expect(actual).toEqual(expected);
    }),
    { numRuns: 200 },
  );
});

test('loads an entry with a future date', async () => {
  const entry = buildLogEntry({ date: '2999-01-01' });

  const { stores } = await loadLogStores({ logEntries: [entry] });

  expect(stores.log.getState().records).toEqual([entry]);
});
