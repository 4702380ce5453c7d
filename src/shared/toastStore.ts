import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  /** An error toast has no timeout; it stays until it is dismissed. */
  isError?: boolean;
  /** A new toast replaces the visible toast of the same group. */
  group?: string;
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastState {
  /** Oldest first. */
  toasts: Toast[];
  showToast: (options: ToastOptions) => void;
  dismissToast: (id: number) => void;
  dismissGroup: (group: string) => void;
  /** Dismisses the toast and runs its action. A second call with the same id does nothing. */
  runToastAction: (id: number) => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let lastId = 0;

  return createStore<ToastState>((set, get) => ({
    toasts: [],
    showToast: (options) => {
      if (options.group !== undefined) get().dismissGroup(options.group);
      lastId += 1;
      set({ toasts: [...get().toasts, { ...options, id: lastId }] });
    },
    dismissToast: (id) => set({ toasts: get().toasts.filter((toast) => toast.id !== id) }),
    dismissGroup: (group) => {
      const toast = get().toasts.find((candidate) => candidate.group === group);
      if (toast) get().dismissToast(toast.id);
    },
    runToastAction: (id) => {
      const toast = get().toasts.find((candidate) => candidate.id === id);
      get().dismissToast(id);
      toast?.action?.onPress();
    },
  }));
}
