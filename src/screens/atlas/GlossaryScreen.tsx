import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { NoSearchResults } from '../../components/NoSearchResults';
import { SearchBar } from '../../components/SearchBar';
import { TermRow, type TermRowProps } from '../../features/glossary/TermRow';
import { searchTerms } from '../../features/glossary/terms';

function renderRow({ item }: ListRenderItemInfo<TermRowProps>): ReactElement {
  return <TermRow {...item} />;
}

export function GlossaryScreen(): ReactNode {
  const listRef = useRef<FlatList<TermRowProps>>(null);
  const [query, setQuery] = useState('');
  const rows = searchTerms(query).map((term, index, terms) => ({
    term,
    isFirstOfLetter: terms[index - 1]?.name[0] !== term.name[0],
  }));

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchBar label="Search the Glossary" query={query} onQueryChange={changeQuery} />
      <FlatList
        ref={listRef}
        data={rows}
        // Index keys let a keystroke update the mounted rows instead of replacing them.
        keyExtractor={(_, index) => String(index)}
        strictMode
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={renderRow}
        ListEmptyComponent={
          <NoSearchResults
            title="No terms found"
            message="Check the spelling, or try the first few letters. British and American names both work."
            action={{ label: 'Show all terms', onPress: () => changeQuery('') }}
          />
        }
      />
    </>
  );
}
