import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { useUnitSystem } from '../../shared/useUnitSystem';
import type { Stone } from '../stones/stone';
import { StoneImage } from '../stones/StoneImage';
import { formatStoneDetails } from '../stones/stoneText';
import { RecordRow, ROW_IMAGE_SIZE } from './RecordRow';
import { findLastDesign, type StoneHistory } from './stoneHistory';
import { estimateWear } from './wear';
import { WEAR_BADGES } from './wearBadges';
import { formatHoursLeft } from './wearText';

interface StoneRowProps {
  stone: Stone;
  history: StoneHistory;
  onPress: () => void;
}

export function StoneRow({ stone, history, onPress }: StoneRowProps): ReactNode {
  const unitSystem = useUnitSystem();
  const wear = estimateWear(stone.stoneType, history);
  const badge = WEAR_BADGES[wear.status];
  const params = findLastDesign(history);

  return (
    <RecordRow
      image={<StoneImage params={params} stoneType={stone.stoneType} size={ROW_IMAGE_SIZE} />}
      title={stone.name}
      detailLines={[formatStoneDetails(stone, unitSystem), formatHoursLeft(wear)]}
      badge={badge && <Badge {...badge} />}
      badgeLabel={badge?.label}
      onPress={onPress}
    />
  );
}
