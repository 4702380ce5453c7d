import { z } from 'zod';

import { createMemoryStorage } from '../../../test/memoryStorage';
import { createStorageReader } from './storageReader';

const recordSchema = z.object({ id: z.string() });

function loadDesigns(storage) {
  return createStorageReader(storage).loadCollection('designs', recordSchema);
}

test('loads an absent key as an empty collection', async () => {
  expect(await loadDesigns(createMemoryStorage())).toEqual([]);
});

describe('a collection with an invalid record', () => {
  const designs = [{ id: 'valid' }, { id: 7 }];

  test('loads the valid records', async () => {
    expect(await loadDesigns(createMemoryStorage({ designs }))).toEqual([{ id: 'valid' }]);
  });

  test('moves the invalid record to a quarantine key', async () => {
    const storage = createMemoryStorage({ designs });

    await loadDesigns(storage);

    expect(Object.fromEntries(storage.values)).toEqual({
      designs: '[{"id":"valid"}]',
      'quarantine.designs.0': '[{"id":7}]',
    });
  });

  test('uses a new quarantine key for a second incident', async () => {
    const storage = createMemoryStorage({ designs, 'quarantine.designs.0': 'earlier' });

    await loadDesigns(storage);

    expect(Object.fromEntries(storage.values)).toMatchObject({
      'quarantine.designs.0': 'earlier',
      'quarantine.designs.1': '[{"id":7}]',
    });
  });

  test('fails to load and stays unchanged if the quarantine write rejects', async () => {
    const storage = createMemoryStorage({ designs });
    storage.failNextCall('setItem');

    await expect(loadDesigns(storage)).rejects.toThrow('Simulated failure of setItem');

    expect(storage.readJson('designs')).toEqual([{ id: 'valid' }, { id: 7 }]);
  });
});

test.each(['[{"id":"trunc', '{"id":"object"}', 'null', ''])(
  'quarantines the non-array value %j unchanged',
  async (rawText) => {
    const storage = createMemoryStorage({ designs: rawText });

    await loadDesigns(storage);

    expect(Object.fromEntries(storage.values)).toMatchObject({
      designs: '[]',
      'quarantine.designs.0': rawText,
    });
  },
);

test('rejects if the read rejects', async () => {
  const storage = createMemoryStorage({ designs: [{ id: 'valid' }] });
  storage.failNextCall();

  await expect(loadDesigns(storage)).rejects.toThrow('Simulated failure of getItem');
});

test('moves an invalid single value to a quarantine key', async () => {
  const storage = createMemoryStorage({ settings: { id: 7 } });

  await createStorageReader(storage).loadValue('settings', recordSchema);

  expect(Object.fromEntries(storage.values)).toEqual({
    'quarantine.settings.0': '{"id":7}',
    corruptKeys: '["settings"]',
  });
});
