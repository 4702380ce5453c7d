import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Destination } from '../../features/handbook/chapters';
import type { TabParamList } from '../navigation/routes';

/**
 * Returns new objects on each call, because a navigator ignores params that it has already handled.
 * `initial: false` keeps the first screen of a stack beneath the one that is opened.
 */
export function createDestinationRoute(
  destination: Destination,
): NavigatorScreenParams<TabParamList> {
  switch (destination) {
    case 'bench':
      return { screen: 'BenchTab', params: { screen: 'Bench', pop: true } };
    case 'markOut':
      return { screen: 'BenchTab', params: { screen: 'MarkOut', initial: false, pop: true } };
    case 'atlas':
      return { screen: 'AtlasTab', params: { screen: 'Atlas', pop: true } };
    case 'proof':
      return { screen: 'ProofTab' };
    case 'log':
      return { screen: 'LogTab', params: { screen: 'Log', pop: true } };
    case 'stones':
      return { screen: 'LogTab', params: { screen: 'Stones', initial: false, pop: true } };
    case 'test':
      return { screen: 'TestTab' };
  }
}
