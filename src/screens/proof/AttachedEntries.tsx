import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useStores } from '../../stores';
import type { RootParamList } from '../navigation/routes';
import { DressingRow } from './DressingRow';

/** Lists the Log entries that point to proofId, if there are any. */
export function AttachedEntries({ proofId }: { proofId: string }): ReactNode {
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const { records } = useStore(useStores().log);
  const entries = records.filter((entry) => entry.proofId === proofId);
  if (entries.length === 0) return null;

  return (
    <Section title="Attached to">
      <ListCard>
        {entries.map((entry) => (
          <DressingRow
            key={entry.id}
            entry={entry}
            onEntryPress={({ id }) => navigation.navigate('LogEntry', { entryId: id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
