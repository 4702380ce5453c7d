import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { NoSearchResults } from '../../components/NoSearchResults';
import { PageContent } from '../../components/PageContent';
import { ScrollPage } from '../../components/ScrollPage';
import { SearchBar } from '../../components/SearchBar';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';
import { searchAtlasEntries } from '../../features/atlas/atlasEntries';
import { AtlasList } from '../../features/atlas/AtlasList';
import { HandbookSection } from '../handbook/HandbookSection';
import type { AtlasScreenProps } from '../navigation/routes';

export function AtlasScreen({ navigation }: AtlasScreenProps<'Atlas'>): ReactNode {
  const [query, setQuery] = useState('');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const entries = searchAtlasEntries(query);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <TabHeader title="Atlas">
        <TextButton label="Glossary" onPress={() => navigation.navigate('Glossary')} />
      </TabHeader>
      <SearchBar
        label="Search dresses, grits and tools"
        query={query}
        onQueryChange={changeQuery}
      />
      <ScrollPage ref={scrollViewRef} keyboardDismissMode="on-drag">
        <PageContent>
          <HandbookSection navigation={navigation} isHidden={query.trim() !== ''} />
          <AtlasList
            visibleEntries={entries}
            onEntryPress={(entryId) => navigation.navigate('AtlasEntry', { entryId })}
          />
          {entries.length === 0 && (
            <NoSearchResults
              title="No entries found"
              message="Try another name, such as “burr” or “pick”, or look the word up in the Glossary."
              action={{ label: 'Show all entries', onPress: () => setQuery('') }}
            />
          )}
        </PageContent>
      </ScrollPage>
    </>
  );
}
