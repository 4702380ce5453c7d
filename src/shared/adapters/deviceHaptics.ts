import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../services/Services';

export const deviceHaptics: Haptics = {
  playImpact: () => {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
