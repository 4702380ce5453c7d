import type { ReactNode } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { useStore } from 'zustand';

import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useAnnouncement } from '../../components/useAnnouncement';
import { RestorePreviewSheet } from '../../features/backup/RestorePreviewSheet';
import { formatDisplayDateTime } from '../../shared/dates';
import { useColors } from '../../shared/theme/useColors';
import { useStores } from '../../stores';
import { useBackupActions } from './useBackupActions';

// Android 11 and later refuse access to the storage root and to Download.
const FOOTER =
  Platform.OS === 'android'
    ? 'One file holds all your records. Choose the Documents folder, as Android does not allow Download. Then keep a copy away from this phone.'
    : 'One file holds all your records. Keep a copy away from this phone.';

export function BackupSection(): ReactNode {
  const colors = useColors();
  const lastBackupAt = useStore(useStores().backup, (backup) => backup.lastBackupAt);
  const { state, startSave, startRestore, confirmRestore, closePreview } = useBackupActions();
  useAnnouncement(state.status === 'finished' ? `${state.title}. ${state.message}` : undefined);

  const spinner = <ActivityIndicator aria-hidden color={colors.textMuted} />;
  const lastBackupText =
    lastBackupAt === null
      ? 'No backup yet'
      : `Last saved on ${formatDisplayDateTime(lastBackupAt)}`;

  return (
    <Section title="Backup" footer={FOOTER}>
      <ListCard>
        <ListRow
          title="Save a backup"
          titleVariant="body"
          subtitle={state.status === 'saving' ? 'Saving…' : lastBackupText}
          leading={<Icon name="content-save-outline" color="accent" />}
          trailing={state.status === 'saving' ? spinner : undefined}
          onPress={() => void startSave()}
        />
        <ListRow
          title="Restore from a backup"
          titleVariant="body"
          subtitle={state.status === 'reading' ? 'Opening…' : 'Adds to your records, never deletes'}
          leading={<Icon name="file-restore-outline" color="accent" />}
          trailing={state.status === 'reading' ? spinner : undefined}
          onPress={() => void startRestore()}
        />
      </ListCard>
      {state.status === 'finished' && (
        <Notice tone={state.tone} title={state.title} message={state.message} />
      )}
      {'plan' in state && (
        <RestorePreviewSheet
          plan={state.plan}
          status={state.status}
          onConfirm={() => void confirmRestore(state.plan)}
          onClose={closePreview}
        />
      )}
    </Section>
  );
}
