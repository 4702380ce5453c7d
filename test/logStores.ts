import { loadStores } from '../src/stores';
import { createTestServices } from './testServices';

/** Loads the real stores without the App. reloadStores reads storage as the next launch would. */
export async function loadLogStores(storedValues = {}) {
  const services = createTestServices(storedValues);
  const reloadStores = () => loadStores(services);
  return { stores: await reloadStores(), storage: services.storage, reloadStores };
}

/** Returns the toasts that offer an undo, oldest first. */
export function listUndoToasts(stores) {
  return stores.toasts.getState().toasts.filter(({ action }) => action?.label === 'Undo');
}

/** Runs the action of toast, and waits for the writes that it starts. */
export async function runUndo(stores, toast = listUndoToasts(stores).at(-1)) {
  stores.toasts.getState().runToastAction(toast.id);
  await stores.persistence.flushWrites();
}
