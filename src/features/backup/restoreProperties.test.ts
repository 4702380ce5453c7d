import fc from 'fast-check';

import { launchApp, loadCollections, restoreText } from '../../../test/backupHarness';
import { collectionsArbitrary } from '../../../test/recordArbitraries';
import { loadStores } from '../../stores';
import { saveBackup } from './backupFileActions';

const OTHER_VALUES = {
  settings: { unitSystem: 'millimeters', appearance: 'dark' },
  'quarantine.designs.0': 'raw text',
};

// A restore writes at most the six collections and OTHER_VALUES.
const writeCountArbitrary = fc.integer({ min: 0, max: 7 });

/** Returns the text of the backup file after a round trip through UTF-8. */
async function saveBackupText(collections) {
  const { stores, backupFiles } = await launchApp({ ...collections, ...OTHER_VALUES });
  await saveBackup(stores, backupFiles);
  return Buffer.from(backupFiles.files[0].text).toString();
}

/** Restores incoming on an app that holds current, with every write after writeCount failing. */
async function runRestore(current, incoming, writeCount = Infinity) {
  const text = await saveBackupText(incoming);
  const app = await launchApp(current);
  app.storage.limitWrites(writeCount);
  await restoreText(app.stores, text);
  app.storage.limitWrites(Infinity);
  return { ...app, text };
}

/** Returns the records of before that after holds neither unchanged nor in a newer version. */
function findLostRecords(before, after) {
  const isKept = (record, candidate) =>
    candidate.id === record.id &&
    (Date.parse(candidate.updatedAt) > Date.parse(record.updatedAt) ||
      expect.objectContaining(record).asymmetricMatch(candidate));
  return Object.entries(before).flatMap(([key, records]) =>
    records.filter((record) => !after[key].some((candidate) => isKept(record, candidate))),
  );
}

function assertForEachFailure(predicate) {
  return fc.assert(
    fc.asyncProperty(collectionsArbitrary, collectionsArbitrary, writeCountArbitrary, predicate),
  );
}

test('a backup restored on an empty app gives equal records for any text', () =>
  fc.assert(
    fc.asyncProperty(collectionsArbitrary, async (collections) => {
      const app = await runRestore({}, collections);

      expect(await loadCollections(app)).toEqual(collections);
    }),
  ));

test('a second restore changes nothing', () =>
  fc.assert(
    fc.asyncProperty(collectionsArbitrary, collectionsArbitrary, async (current, incoming) => {
      const app = await runRestore(current, incoming);
      const valuesAfterFirst = new Map(app.storage.values);

      await restoreText(await loadStores(app), app.text);

      expect(app.storage.values).toEqual(valuesAfterFirst);
    }),
  ));

describe('a restore in which writes fail from any step', () => {
  test('loses no record', () =>
    assertForEachFailure(async (current, incoming, writeCount) => {
      const app = await runRestore(current, incoming, writeCount);

      expect(findLostRecords(current, await loadCollections(app))).toEqual([]);
    }));

  test.each([
    { timing: 'at once', getStores: (app) => app.stores },
    { timing: 'after a restart', getStores: (app) => loadStores(app) },
  ])('is completed by a second run $timing', ({ getStores }) =>
    assertForEachFailure(async (current, incoming, writeCount) => {
      const uninterruptedApp = await runRestore(current, incoming);
      const app = await runRestore(current, incoming, writeCount);

      await restoreText(await getStores(app), app.text);

      expect(app.storage.values).toEqual(uninterruptedApp.storage.values);
    }),
  );
});
