import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setTimeZone, TIME_ZONES } from '../../../test/timeZones';
import { DeviceDatePicker } from './DeviceDatePicker';

const createProps = () => ({ date: '2026-03-01', onDateChange: jest.fn(), onClose: jest.fn() });

async function renderPicker() {
  const props = createProps();
  await render(<DeviceDatePicker {...props} />);
  return props;
}

function defineAndroidTests() {
  function mockPickedDate(date) {
    NativeDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: date.getTime() });
  }

  const getDialogOptions = () => NativeDatePicker.open.mock.lastCall[0];

  beforeEach(() => {
    NativeDatePicker.open.mockReset().mockReturnValue(new Promise(() => undefined));
  });

  describe.each(TIME_ZONES)('in $timeZone', ({ timeZone }) => {
    beforeEach(() => setTimeZone(timeZone));

    test('opens the dialog at local noon on the date', async () => {
      await renderPicker();

      expect(getDialogOptions().value).toBe(new Date(2026, 2, 1, 12).getTime());
    });

    test('reports the picked local day', async () => {
      mockPickedDate(new Date(2025, 11, 31, 12));

      const { onDateChange } = await renderPicker();

      expect(onDateChange).toHaveBeenCalledWith('2025-12-31');
    });
  });

  test('allows dates from 1900', async () => {
    await renderPicker();

    expect(new Date(getDialogOptions().minimumDate).getFullYear()).toBe(1900);
  });

  test('allows future dates', async () => {
    await renderPicker();

    expect(getDialogOptions().maximumDate).toBeUndefined();
  });

  test('does not reopen the dialog when its callbacks change', async () => {
    await renderPicker();

    await screen.rerender(<DeviceDatePicker {...createProps()} />);

    expect(NativeDatePicker.open).toHaveBeenCalledTimes(1);
  });

  test.each(['dateSetAction', 'dismissedAction'])('closes after %s', async (action) => {
    NativeDatePicker.open.mockResolvedValue({ action, timestamp: 0 });

    const { onClose } = await renderPicker();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes if the dialog cannot open', async () => {
    NativeDatePicker.open.mockRejectedValue(new Error('No activity'));

    const { onClose } = await renderPicker();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', async () => {
    await renderPicker();
    NativeDatePicker.dismiss.mockClear();

    await screen.unmount();

    expect(NativeDatePicker.dismiss).toHaveBeenCalledTimes(1);
  });
}

function defineIosTests() {
  function pickDate(date) {
    return fireEvent(screen.root, 'change', { nativeEvent: { timestamp: date.getTime() } });
  }

  describe.each(TIME_ZONES)('in $timeZone', ({ timeZone }) => {
    beforeEach(() => setTimeZone(timeZone));

    test('shows the calendar at local noon on the date', async () => {
      await renderPicker();

      expect(screen.root).toHaveProp('date', new Date(2026, 2, 1, 12).getTime());
    });

    test('reports the picked local day', async () => {
      const { onDateChange } = await renderPicker();

      await pickDate(new Date(2025, 11, 31, 12));

      expect(onDateChange).toHaveBeenCalledWith('2025-12-31');
    });
  });

  test('is inline', async () => {
    await renderPicker();

    expect(screen.root).toHaveProp('displayIOS', 'inline');
  });

  test('allows future dates', async () => {
    await renderPicker();

    expect(screen.root.props.maximumDate).toBeUndefined();
  });

  test('stays open after a change', async () => {
    const { onClose } = await renderPicker();

    await pickDate(new Date(2025, 11, 31, 12));

    expect(onClose).not.toHaveBeenCalled();
  });
}

// Each Jest preset resolves only its own platform's implementation of the library.
describe(Platform.OS, Platform.select({ android: defineAndroidTests, ios: defineIosTests }));
