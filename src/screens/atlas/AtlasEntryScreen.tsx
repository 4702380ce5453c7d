import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { AtlasArticle } from '../../features/atlas/AtlasArticle';
import { CATEGORY_TITLES, findAtlasEntry } from '../../features/atlas/atlasEntries';
import type { AtlasParamList } from '../navigation/routes';
import { PANEL_HEADER_OPTIONS } from '../navigation/stackOptions';
import { PanelStatusBar } from '../PanelStatusBar';
import { useOpenOnBench } from '../useOpenOnBench';

/** The screen works in any stack that has an AtlasEntry route. */
type AtlasEntryScreenProps = NativeStackScreenProps<
  Pick<AtlasParamList, 'AtlasEntry'>,
  'AtlasEntry'
>;

export function getAtlasEntryOptions({
  route,
}: Pick<AtlasEntryScreenProps, 'route'>): NativeStackNavigationOptions {
  const entry = findAtlasEntry(route.params.entryId);
  return { ...PANEL_HEADER_OPTIONS, title: entry ? CATEGORY_TITLES[entry.category] : 'Atlas' };
}

export function AtlasEntryScreen({ navigation, route }: AtlasEntryScreenProps): ReactNode {
  const openOnBench = useOpenOnBench();
  const entry = findAtlasEntry(route.params.entryId);

  function openRelatedEntry(entryId: string): void {
    // The second press of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) navigation.push('AtlasEntry', { entryId });
  }

  return (
    <>
      <PanelStatusBar />
      {entry ? (
        <AtlasArticle
          entry={entry}
          onRelatedEntryPress={openRelatedEntry}
          onPresetPress={openOnBench}
        />
      ) : (
        <EmptyState
          illustration={<IconDisc icon="book-open-page-variant-outline" />}
          title="This entry could not be read"
          message="The rest of the Atlas is still there to browse."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </>
  );
}
