import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Notice } from '../../components/Notice';
import { PinnedFooter } from '../../components/PinnedFooter';
import { useAnnouncement } from '../../components/useAnnouncement';
import { FAILURE_MESSAGES, type ReadingFailure } from './levelText';

const FAILURE_TITLE = 'Nothing recorded';

interface CaptureFooterProps {
  label: string;
  failure: ReadingFailure | null;
  isCapturing: boolean;
  isDisabled: boolean;
  /** Displayed beside the button. */
  secondaryButton?: ReactNode;
  onPress: () => void;
}

/** The button that takes a reading. A failure appears above it, so the button never moves. */
export function CaptureFooter({
  label,
  failure,
  isCapturing,
  isDisabled,
  secondaryButton,
  onPress,
}: CaptureFooterProps): ReactNode {
  useAnnouncement(failure ? `${FAILURE_TITLE}. ${FAILURE_MESSAGES[failure]}` : undefined);

  return (
    <PinnedFooter>
      {failure && (
        <Notice tone="danger" title={FAILURE_TITLE} message={FAILURE_MESSAGES[failure]} />
      )}
      <Columns>
        {secondaryButton}
        <Button
          label={isCapturing ? 'Reading…' : label}
          isDisabled={isCapturing || isDisabled}
          onPress={onPress}
        />
      </Columns>
    </PinnedFooter>
  );
}
