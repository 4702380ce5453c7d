import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { IconDisc } from './IconDisc';
import { useAnnouncement } from './useAnnouncement';

interface NoSearchResultsProps {
  title: string;
  /** Suggests what to search for instead. */
  message: string;
  action: { label: string; onPress: () => void };
}

export function NoSearchResults({ title, message, action }: NoSearchResultsProps): ReactNode {
  useAnnouncement(title);

  // The wrapper does not grow, which keeps the message at the top and clear of the keyboard.
  return (
    <View>
      <EmptyState
        illustration={<IconDisc icon="magnify" />}
        title={title}
        message={message}
        action={action}
      />
    </View>
  );
}
