import type { ComponentProps, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../components/EmptyState';
import { IconDisc } from '../components/IconDisc';
import { ScrollPage } from '../components/ScrollPage';

function ErrorScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ScrollPage style={{ marginTop: insets.top, marginBottom: insets.bottom }}>
      <EmptyState {...props} />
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
