import { createMemoryStorage } from '../../../test/memoryStorage';
import { createStorageWriter } from './storageWriter';

function createWriter() {
  const storage = createMemoryStorage();
  const listeners = {
    onWriteFailed: jest.fn(),
    onWritesRecovered: jest.fn(),
    onValueTooLarge: jest.fn(),
  };
  return { storage, listeners, writer: createStorageWriter(storage, listeners) };
}

function delayNextWrite(storage, delayMs) {
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await setItem(key, value);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('stores the newest value last when an earlier write is slower', async () => {
  const { storage, writer } = createWriter();
  delayNextWrite(storage, 100);
  writer.saveValue('designs', ['older']);
  await jest.advanceTimersByTimeAsync(1);

  writer.saveValue('designs', ['newer']);
  await jest.runAllTimersAsync();

  expect(storage.readJson('designs')).toEqual(['newer']);
});

test('resolves to writeFailed when the write rejects', async () => {
  const { storage, writer } = createWriter();
  storage.failNextCall();

  expect(await writer.saveValue('designs', [])).toBe('writeFailed');
});

test('reports no recovery while another key is still unsaved', async () => {
  const { storage, listeners, writer } = createWriter();
  storage.failNextCall();
  await writer.saveValue('designs', []);
  storage.failNextCall();
  await writer.saveValue('stones', []);

  await writer.saveValue('stones', []);

  expect(listeners.onWritesRecovered).not.toHaveBeenCalled();
});

// JSON adds two quotation marks to each string.
test.each([
  { description: '1,900,000 bytes', value: 'a'.repeat(1_899_998), expected: 'saved' },
  { description: '1,900,001 bytes', value: 'a'.repeat(1_899_999), expected: 'tooLarge' },
  {
    description: '700,000 three-byte characters',
    value: '石'.repeat(700_000),
    expected: 'tooLarge',
  },
])('resolves to $expected for $description', async ({ value, expected }) => {
  expect(await createWriter().writer.saveValue('designs', value)).toBe(expected);
});

test('does not update memory with a value that is too large', async () => {
  const updateMemory = jest.fn();

  await createWriter().writer.saveValue('designs', 'a'.repeat(2_000_000), updateMemory);

  expect(updateMemory).not.toHaveBeenCalled();
});

test('writes only the last of several debounced values', async () => {
  const { storage, writer } = createWriter();
  const setItem = jest.spyOn(storage, 'setItem');

  writer.saveValueDebounced('currentDesign', 1);
  await jest.advanceTimersByTimeAsync(100);
  writer.saveValueDebounced('currentDesign', 2);
  await jest.runAllTimersAsync();

  expect(setItem.mock.calls).toEqual([['currentDesign', '2']]);
});
