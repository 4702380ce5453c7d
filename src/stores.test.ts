import { createTestServices } from '../test/testServices';
import { atlasContent } from './features/atlas/atlasEntries';
import { loadStores } from './stores';

async function loadToastMessages() {
  const { toasts } = await loadStores(createTestServices());
  return toasts.getState().toasts.map(({ message }) => message);
}

afterEach(() => atlasContent.invalidRecords.splice(0));

test('a fresh install shows no toast', async () => {
  expect(await loadToastMessages()).toEqual([]);
});

test('two invalid bundled records are reported in one toast', async () => {
  atlasContent.invalidRecords.push({ id: 1 }, { id: 2 });

  expect(await loadToastMessages()).toEqual([
    'Some of the app’s reference pages could not be loaded.',
  ]);
});
