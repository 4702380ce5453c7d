import type { ComponentProps, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/EmptyState';
import { IconDisc } from '../components/IconDisc';
import { ScrollPage } from '../components/ScrollPage';
import { TextButton } from '../components/TextButton';
import type { SnapshotUnavailableReason } from '../features/backup/loadSnapshot';
import { useServices } from '../shared/services/useServices';
import { SPACING } from '../shared/theme/layout';

interface ErrorScreenProps extends ComponentProps<typeof EmptyState> {
  secondaryAction?: { label: string; onPress: () => void };
}

function ErrorScreen({ secondaryAction, ...props }: ErrorScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ScrollPage style={{ marginTop: insets.top, marginBottom: insets.bottom }}>
      <EmptyState {...props} />
      {secondaryAction && (
        <View style={styles.secondaryAction}>
          <TextButton {...secondaryAction} />
        </View>
      )}
    </ScrollPage>
  );
}

export function LoadFailedScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <ErrorScreen
      illustration={<IconDisc icon="notebook-remove-outline" tone="warning" />}
      title="Your records could not be opened"
      message="Nothing has been lost. If this keeps happening, free some space on the phone and restart it."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function UpdateRequiredScreen(): ReactNode {
  return (
    <ErrorScreen
      illustration={<IconDisc icon="cellphone-arrow-down" />}
      title="Please update Raddle"
      message="Your records were saved by a newer version. They are untouched, and will open once you update the app."
    />
  );
}

interface SnapshotUnavailableScreenProps {
  reason: SnapshotUnavailableReason;
  onRetry: () => void;
  onSkip: () => void;
}

export function SnapshotUnavailableScreen({
  reason,
  onRetry,
  onSkip,
}: SnapshotUnavailableScreenProps): ReactNode {
  const { confirmAction } = useServices();

  async function confirmSkip(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Carry on without those records?',
      message:
        'Raddle will not try this safety copy again. You can still restore a backup in Settings.',
      confirmLabel: 'Carry on',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) onSkip();
  }

  const skipAction = { label: 'Carry on without them', onPress: () => void confirmSkip() };

  return reason === 'newerFormat' ? (
    <ErrorScreen
      illustration={<IconDisc icon="cellphone-arrow-down" />}
      title="Please update Raddle"
      message="Some records are missing, and their safety copy was made by a newer version. They will come back once you update the app."
      secondaryAction={skipAction}
    />
  ) : (
    <ErrorScreen
      illustration={<IconDisc icon="backup-restore" tone="warning" />}
      title="The safety copy could not be opened"
      message="Some records are missing, and Raddle needs its safety copy to bring them back. If this keeps happening, restart the phone."
      action={{ label: 'Try again', onPress: onRetry }}
      secondaryAction={skipAction}
    />
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ErrorScreen
      illustration={<IconDisc icon="hammer-wrench" tone="danger" />}
      title="Something went wrong"
      message="Raddle could not show that screen. Everything you have saved is safe."
      action={{ label: 'Back to the Bench', onPress: resetErrorBoundary }}
    />
  );
}

const styles = StyleSheet.create({
  secondaryAction: { alignItems: 'center', padding: SPACING.lg },
});
