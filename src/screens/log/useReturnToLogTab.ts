import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { RootParamList } from '../navigation/routes';

/** Returns a function that closes every screen above the given screen of the Log tab. */
export function useReturnToLogTab(): (screen: 'Log' | 'Stones') => void {
  const navigation = useNavigation<NavigationProp<RootParamList>>();

  return (screen) =>
    navigation.navigate('Tabs', { screen: 'LogTab', params: { screen, pop: true } }, { pop: true });
}
