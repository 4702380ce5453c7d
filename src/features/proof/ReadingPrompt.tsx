import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { useAnnouncement } from '../../components/useAnnouncement';
import { POSITIONS, type Position, type ProofReading } from './proofSession';
import { TitledText } from './TitledText';

const FIRST_INSTRUCTION =
  'Chalk a mark on the rim for N. Lay the phone screen up on the skirt, pointing at the mark. Keep that heading all the way round.';
const NEXT_INSTRUCTION =
  'Screen up on the stone face, near the rim, pointing the same way as it does at N.';

interface ReadingPromptProps {
  position: Position;
  readings: readonly ProofReading[];
}

export function ReadingPrompt({ position, readings }: ReadingPromptProps): ReactNode {
  const isRetake = readings.some((reading) => reading.position === position);
  const title = isRetake ? `Retake the reading at ${position}` : `Lay the phone at ${position}`;
  const progressText = `${readings.length} of ${POSITIONS.length} taken`;
  useAnnouncement(readings.length > 0 ? `${progressText}. ${title}` : undefined);

  return (
    <TitledText
      title={title}
      badge={<Badge label={progressText} />}
      text={readings.length === 0 && position === 'N' ? FIRST_INSTRUCTION : NEXT_INSTRUCTION}
    />
  );
}
