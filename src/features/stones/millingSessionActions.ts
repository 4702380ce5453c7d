import { createTimestamp } from '../../shared/dates';
import type { ToastStore } from '../../shared/toastStore';
import { formatHours } from './hours';
import type { MillingSession } from './millingSession';
import type { MillingSessionsStore } from './millingSessionsStore';
import type { StonesStore } from './stonesStore';

interface SessionStores {
  stones: StonesStore;
  millingSessions: MillingSessionsStore;
  toasts: ToastStore;
}

/** Returns session without removedIds, or null if no stone remains. */
export function removeStonesFromSession(
  session: MillingSession,
  removedIds: readonly string[],
): MillingSession | null {
  const stoneIds = session.stoneIds.filter((id) => !removedIds.includes(id));
  if (stoneIds.length === session.stoneIds.length) return session;
  return stoneIds.length === 0 ? null : { ...session, stoneIds, updatedAt: createTimestamp() };
}

/** Reverses the deletion of session for those of its stones that still exist. */
async function restoreMillingSession(
  stores: SessionStores,
  session: MillingSession,
): Promise<void> {
  const existingIds = stores.stones.getState().records.map(({ id }) => id);
  const deletedIds = session.stoneIds.filter((id) => !existingIds.includes(id));
  const restoredSession = removeStonesFromSession(session, deletedIds);
  if (restoredSession) await stores.millingSessions.getState().upsertRecord(restoredSession);
}

/** Deletes the session for all of its stones and offers an undo. Does nothing if it is absent. */
export async function deleteMillingSession(
  stores: SessionStores,
  sessionId: string,
): Promise<void> {
  const { records, removeRecord } = stores.millingSessions.getState();
  const session = records.find(({ id }) => id === sessionId);
  if (!session) return;

  const stoneCount = session.stoneIds.length;
  stores.toasts.getState().showToast({
    message: `${formatHours(session.hours)} deleted${stoneCount > 1 ? ` from ${stoneCount} stones` : ''}`,
    action: { label: 'Undo', onPress: () => void restoreMillingSession(stores, session) },
  });
  await removeRecord(sessionId);
}
