import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { BenchScreen } from '../bench/BenchScreen';
import { DesignsScreen } from '../bench/DesignsScreen';
import { MarkOutScreen } from '../bench/MarkOutScreen';
import type { BenchParamList } from './routes';
import { PANEL_HEADER_OPTIONS, useStackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<BenchParamList>();

export function BenchNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Bench" component={BenchScreen} options={{ headerShown: false }} />
      <Stack.Screen name="Designs" component={DesignsScreen} />
      <Stack.Screen
        name="MarkOut"
        component={MarkOutScreen}
        options={{ ...PANEL_HEADER_OPTIONS, title: 'Mark out' }}
      />
    </Stack.Navigator>
  );
}
