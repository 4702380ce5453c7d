import { createToastStore } from './toastStore';

test('runs an action once when it is requested twice', () => {
  const store = createToastStore();
  const onPress = jest.fn();
  store.getState().showToast({ message: 'Deleted', action: { label: 'Undo', onPress } });
  const [{ id }] = store.getState().toasts;

  store.getState().runToastAction(id);
  store.getState().runToastAction(id);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('replaces only the toast of the same group', () => {
  const store = createToastStore();
  store.getState().showToast({ message: 'First', group: 'write' });
  store.getState().showToast({ message: 'Ungrouped' });

  store.getState().showToast({ message: 'Second', group: 'write' });

  expect(store.getState().toasts.map(({ message }) => message)).toEqual(['Ungrouped', 'Second']);
});
