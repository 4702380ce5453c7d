import { createNameKey } from '../../shared/text';
import type { Stone } from './stone';

const nameCollator = new Intl.Collator('en-GB', { numeric: true });

export function sortStonesByName(stones: readonly Stone[]): Stone[] {
  return [...stones].sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Ignores letter case and stray spaces. Names are not unique: a pair can share one. */
export function filterStonesByName(stones: readonly Stone[], name: string): Stone[] {
  const nameKey = createNameKey(name);
  return stones.filter((stone) => createNameKey(stone.name) === nameKey);
}

/** Returns the id of the one stone with name. Among several, only selectedId is unambiguous. */
export function resolveStoneId(
  stones: readonly Stone[],
  name: string,
  selectedId: string | null,
): string | null {
  const matches = filterStonesByName(stones, name);
  const stone = matches.length === 1 ? matches[0] : matches.find(({ id }) => id === selectedId);
  return stone?.id ?? null;
}
