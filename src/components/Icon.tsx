import type { ReactNode } from 'react';

import type { ColorName } from '../shared/theme/colors';
import { IconSet } from '../shared/theme/iconSet';
import { useColors } from '../shared/theme/useColors';

export type IconName = keyof typeof IconSet.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or the adjacent text carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
}
