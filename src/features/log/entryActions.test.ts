import { buildLogEntry } from '../../../test/builders/logEntries';
import { buildStone } from '../../../test/builders/stones';
import { listUndoToasts, loadLogStores, runUndo } from '../../../test/logStores';
import { deleteEntry, saveEntry } from './entryActions';
import { deleteStone } from './stoneActions';
import { filterResumableForms } from './unsavedForm';

const NOW = '2026-06-01T09:00:00.000Z';
const entry = buildLogEntry({ stoneId: 'stone-1', notes: 'Glazed skirt' });
const storedValues = { stones: [buildStone()], logEntries: [entry] };

const listResumableForms = (stores) => filterResumableForms(stores.log.getState().unsavedForms);

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test('an edit keeps createdAt and sets updatedAt', async () => {
  const { stores, storage } = await loadLogStores(storedValues);

  await saveEntry(stores, entry.id, { ...entry, notes: 'Edited' });

  expect(storage.readJson('logEntries')).toEqual([{ ...entry, notes: 'Edited', updatedAt: NOW }]);
});

test('two deletes of one entry offer one undo', async () => {
  const { stores } = await loadLogStores(storedValues);

  await Promise.all([deleteEntry(stores, entry.id), deleteEntry(stores, entry.id)]);

  expect(listUndoToasts(stores)).toHaveLength(1);
});

test('an undo before the delete is written leaves the entry stored', async () => {
  const { stores, storage } = await loadLogStores(storedValues);

  await Promise.all([deleteEntry(stores, entry.id), runUndo(stores)]);

  expect(storage.readJson('logEntries')).toEqual([entry]);
});

test('undo does not overwrite an entry that has been saved again', async () => {
  const { stores, storage } = await loadLogStores(storedValues);
  await deleteEntry(stores, entry.id);
  await saveEntry(stores, entry.id, { ...entry, notes: 'Newer' });

  await runUndo(stores);

  expect(storage.readJson('logEntries')).toMatchObject([{ notes: 'Newer' }]);
});

test('undo clears the id of a stone that was deleted in the meantime', async () => {
  const { stores, storage } = await loadLogStores(storedValues);
  await deleteEntry(stores, entry.id);
  await deleteStone(stores, 'stone-1');

  await runUndo(stores);

  expect(storage.readJson('logEntries')).toEqual([{ ...entry, stoneId: null, updatedAt: NOW }]);
});

describe.each([
  { description: 'a new entry', entryId: 'entry-2' },
  { description: 'an edit', entryId: entry.id },
])('the form of $description whose write failed', ({ entryId }) => {
  let stores, storage, reloadStores;

  beforeEach(async () => {
    ({ stores, storage, reloadStores } = await loadLogStores(storedValues));
    storage.failNextCall('setItem');
    await saveEntry(stores, entryId, { ...entry, notes: 'Not stored' });
  });

  test('is not offered back while the entry is in memory', () => {
    expect(listResumableForms(stores)).toEqual([]);
  });

  test('is offered back at the next launch if the entry never reached storage', async () => {
    storage.failNextCall('setItem');
    await stores.persistence.flushWrites();

    expect(listResumableForms(await reloadStores())).toMatchObject([
      { values: { notes: 'Not stored' } },
    ]);
  });

  test('is removed at the next launch if a retry stored the entry', async () => {
    await stores.persistence.flushWrites();

    await reloadStores();

    expect(storage.readJson('unsavedLogForm')).toEqual([]);
  });

  test('is not offered back after the entry is deleted', async () => {
    await stores.persistence.flushWrites();

    await deleteEntry(stores, entryId);

    expect(listResumableForms(await reloadStores())).toEqual([]);
  });
});
