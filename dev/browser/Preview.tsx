import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { previewServices } from './previewServices';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function Preview(): ReactNode {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={previewServices} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
