import type { ReactNode } from 'react';

import { TitledText } from './TitledText';

export function SensorUnavailableText(): ReactNode {
  return (
    <TitledText
      title="This phone is not reporting its tilt"
      text="The level will start by itself if the sensor responds. Until then, lay a spirit level on the staff and try it across the stone both ways."
    />
  );
}
