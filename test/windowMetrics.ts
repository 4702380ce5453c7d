import { Dimensions } from 'react-native';

export function setWindowMetrics(overrides = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 1, fontScale: 1, ...overrides } });
}
