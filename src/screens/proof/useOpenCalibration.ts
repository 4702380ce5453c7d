import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { RootParamList } from '../navigation/routes';
import { useConfirmRestart } from './useConfirmRestart';

/** Asks first if a proof is in progress. Its readings are cleared only when a calibration is saved. */
export function useOpenCalibration(): () => void {
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const confirmRestart = useConfirmRestart();

  async function openCalibration(): Promise<void> {
    if (await confirmRestart('Calibrate and start again?', 'Calibrate')) {
      navigation.navigate('Calibration');
    }
  }

  return () => void openCalibration();
}
