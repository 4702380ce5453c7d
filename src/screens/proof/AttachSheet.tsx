import { useDeferredValue, useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListSheet } from '../../components/ListSheet';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import type { LogEntry } from '../../features/log/logEntry';
import { compareNewestFirst, formatYear } from '../../shared/dates';
import { normalizeSearchText } from '../../shared/text';
import { DressingRow } from './DressingRow';

const MIN_SEARCHABLE_COUNT = 8;

interface SearchableEntry {
  entry: LogEntry;
  searchText: string;
}

/** Returns entries newest first, each with its normalized stone name and year. */
function createSearchIndex(entries: readonly LogEntry[]): SearchableEntry[] {
  return [...entries].sort(compareNewestFirst).map((entry) => ({
    entry,
    searchText: normalizeSearchText(`${entry.stoneName} ${formatYear(entry.date)}`),
  }));
}

function searchEntries(searchIndex: readonly SearchableEntry[], query: string): LogEntry[] {
  const words = normalizeSearchText(query).split(' ');
  return searchIndex
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ entry }) => entry);
}

function describeAttachment(entry: LogEntry, proofId: string): string | undefined {
  if (entry.proofId === null) return undefined;
  return entry.proofId === proofId ? 'Attached' : 'Has a proof';
}

interface SearchableSheetProps {
  proofId: string;
  searchIndex: readonly SearchableEntry[];
  onNewEntryPress: () => void;
  onEntryPress: (entry: LogEntry) => void;
  onClose: () => void;
}

function SearchableSheet({
  proofId,
  searchIndex,
  onNewEntryPress,
  onEntryPress,
  onClose,
}: SearchableSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const matchingEntries = searchEntries(searchIndex, useDeferredValue(query));
  const isSearchable = searchIndex.length >= MIN_SEARCHABLE_COUNT;

  return (
    <ListSheet
      title="Attach this proof"
      isFullHeight={isSearchable}
      items={matchingEntries}
      renderRow={(entry) => (
        <DressingRow
          entry={entry}
          statusText={describeAttachment(entry, proofId)}
          onEntryPress={onEntryPress}
        />
      )}
      onClose={onClose}
    >
      {searchIndex.length === 0 && (
        <AppText color="textMuted">
          The Log has no dressings yet. Start one with this proof in it.
        </AppText>
      )}
      <Button label="New Log entry" icon="plus" onPress={onNewEntryPress} />
      {searchIndex.length > 0 && (
        <Section
          title="Or a dressing already in the Log"
          footer={
            matchingEntries.length === 0
              ? 'No dressings match. Try part of a stone’s name, or a year.'
              : undefined
          }
        >
          {isSearchable && (
            <SearchField label="Search by stone or year" query={query} onQueryChange={setQuery} />
          )}
        </Section>
      )}
    </ListSheet>
  );
}

interface AttachSheetProps extends Omit<SearchableSheetProps, 'searchIndex'> {
  entries: readonly LogEntry[];
}

/** Builds the index outside the component that holds the query, so a keystroke only filters. */
export function AttachSheet({ entries, ...sheetProps }: AttachSheetProps): ReactNode {
  return <SearchableSheet searchIndex={createSearchIndex(entries)} {...sheetProps} />;
}
