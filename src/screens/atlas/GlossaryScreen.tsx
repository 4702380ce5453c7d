import { useRef, useState, type ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { NoSearchResults } from '../../components/NoSearchResults';
import { SearchBar } from '../../components/SearchBar';
import { TermRow } from '../../features/glossary/TermRow';
import { searchTerms, type Term } from '../../features/glossary/terms';

export function GlossaryScreen(): ReactNode {
  const listRef = useRef<FlatList<Term>>(null);
  const [query, setQuery] = useState('');
  const terms = searchTerms(query);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchBar label="Search the Glossary" query={query} onQueryChange={changeQuery} />
      <FlatList
        ref={listRef}
        data={terms}
        initialNumToRender={7}
        windowSize={3}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: term, index }: ListRenderItemInfo<Term>) => (
          <TermRow term={term} isFirstOfLetter={terms[index - 1]?.name[0] !== term.name[0]} />
        )}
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
