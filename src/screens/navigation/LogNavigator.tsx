import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { LogScreen } from '../log/LogScreen';
import { StoneDetailScreen } from '../log/StoneDetailScreen';
import { StonesScreen } from '../log/StonesScreen';
import type { LogParamList } from './routes';
import { PANEL_HEADER_OPTIONS, useStackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<LogParamList>();

export function LogNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Log" component={LogScreen} options={{ headerShown: false }} />
      <Stack.Screen name="Stones" component={StonesScreen} />
      <Stack.Screen
        name="StoneDetail"
        component={StoneDetailScreen}
        options={PANEL_HEADER_OPTIONS}
      />
    </Stack.Navigator>
  );
}
