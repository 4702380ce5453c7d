import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup } from '../src/features/backup/parseBackup';
import { restoreBackup } from '../src/features/backup/restore';
import { getCollections } from '../src/features/backup/serializeBackup';
import { loadStores } from '../src/stores';
import { createTestServices } from './testServices';

export const BACKUP_V1_TEXT = readFileSync(path.join(__dirname, 'fixtures/backup-v1.json'), 'utf8');

/** Loads the real stores without the App, and returns them beside their services. */
export async function launchApp(storedValues = {}) {
  const services = createTestServices(storedValues);
  return { ...services, stores: await loadStores(services) };
}

export function createServicesWithSnapshot(snapshot, storedValues = {}) {
  const services = createTestServices(storedValues);
  services.backupFiles.snapshot = snapshot;
  return services;
}

export function restoreText(stores, text, capacityBytes = Infinity) {
  return restoreBackup(stores, parseBackup(text).backup, capacityBytes);
}

/** Returns the collections as the next launch finds them. */
export async function loadCollections(services) {
  return getCollections(await loadStores(services));
}

export function listToastMessages(stores) {
  return stores.toasts.getState().toasts.map(({ message }) => message);
}
