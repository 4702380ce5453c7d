import type { Design } from '../bench/design';
import { assignUniqueNames } from '../bench/uniqueName';
import type { LogEntry } from '../log/logEntry';
import type { Stone } from '../stones/stone';
import type { Collections } from './backup';

/** A record with no updatedAt is never edited, so no version of it is newer than another. */
interface MergeableRecord {
  id: string;
  updatedAt?: string;
}

/** Compares instants, because as text "10:00:00Z" sorts after "10:00:00.500Z". */
function isNewer(candidate: MergeableRecord, existing: MergeableRecord): boolean {
  if (candidate.updatedAt === undefined || existing.updatedAt === undefined) return false;
  return Date.parse(candidate.updatedAt) > Date.parse(existing.updatedAt);
}

function indexById<T extends MergeableRecord>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the newest incoming version of each record that is absent or older in current. */
function findChanges<T extends MergeableRecord>(current: T[], incoming: T[]): T[] {
  const currentById = indexById(current);
  const changesById = new Map<string, T>();
  for (const record of incoming) {
    const existing = changesById.get(record.id) ?? currentById.get(record.id);
    if (!existing || isNewer(record, existing)) changesById.set(record.id, record);
  }
  return [...changesById.values()];
}

function applyChanges<T extends MergeableRecord>(current: T[], changes: T[]): T[] {
  return [...indexById([...current, ...changes]).values()];
}

function mergeRecords<T extends MergeableRecord>(current: T[], incoming: T[]): T[] {
  return applyChanges(current, findChanges(current, incoming));
}

/** A renamed design keeps its updatedAt, so a second merge finds no change in it. */
function mergeDesigns(current: Design[], incoming: Design[]): Design[] {
  const changes = findChanges(current, incoming);
  const changesById = indexById(changes);
  const usedNames = current.filter(({ id }) => !changesById.has(id)).map(({ name }) => name);
  return applyChanges(current, assignUniqueNames(changes, usedNames));
}

/** An entry holds a copy of its stone's name, and either side may have renamed the stone. */
function copyStoneNames(entries: LogEntry[], stones: Stone[]): LogEntry[] {
  const stonesById = indexById(stones);
  return entries.map((entry) => {
    const stone = entry.stoneId === null ? undefined : stonesById.get(entry.stoneId);
    return stone && stone.name !== entry.stoneName ? { ...entry, stoneName: stone.name } : entry;
  });
}

/**
 * Merges by id and deletes nothing. An unchanged record keeps its object identity. A link to an
 * absent stone or proof is kept, so that it resolves again if a later restore adds that record.
 */
export function mergeCollections(current: Collections, incoming: Collections): Collections {
  const stones = mergeRecords(current.stones, incoming.stones);
  return {
    designs: mergeDesigns(current.designs, incoming.designs),
    stones,
    millingSessions: mergeRecords(current.millingSessions, incoming.millingSessions),
    logEntries: copyStoneNames(mergeRecords(current.logEntries, incoming.logEntries), stones),
    proofSessions: mergeRecords(current.proofSessions, incoming.proofSessions),
    testAttempts: mergeRecords(current.testAttempts, incoming.testAttempts),
  };
}
