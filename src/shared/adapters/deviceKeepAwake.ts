import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services/Services';

// On Android both calls reject if the activity is gone, and then there is no display to keep on.
export const deviceKeepAwake: KeepAwake = {
  acquireLock: () => {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  },
};
