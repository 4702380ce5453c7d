import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Services } from '../services/Services';
import { confirmWithAlert } from './confirmWithAlert';
import { deviceAccelerometer } from './deviceAccelerometer';
import { deviceBackupFiles } from './deviceBackupFiles';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceHaptics } from './deviceHaptics';
import { deviceKeepAwake } from './deviceKeepAwake';

export const deviceServices: Services = {
  storage: AsyncStorage,
  accelerometer: deviceAccelerometer,
  haptics: deviceHaptics,
  keepAwake: deviceKeepAwake,
  backupFiles: deviceBackupFiles,
  DatePicker: DeviceDatePicker,
  createId: randomUUID,
  confirmAction: confirmWithAlert,
  setNativeAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
};
