import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { LogEntryScreen } from '../log/LogEntryScreen';
import { MillingHoursScreen } from '../log/MillingHoursScreen';
import { StoneFormScreen } from '../log/StoneFormScreen';
import { CalibrationScreen } from '../proof/CalibrationScreen';
import { ProofDetailScreen } from '../proof/ProofDetailScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { RootParamList } from './routes';
import { PANEL_HEADER_OPTIONS, useStackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const screenOptions = useStackOptions();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Back' }}
        />
        <Stack.Screen name="LogEntry" component={LogEntryScreen} />
        <Stack.Screen name="StoneForm" component={StoneFormScreen} />
        <Stack.Screen name="MillingHours" component={MillingHoursScreen} />
        <Stack.Screen
          name="ProofDetail"
          component={ProofDetailScreen}
          options={{ ...PANEL_HEADER_OPTIONS, title: 'Proof' }}
        />
        <Stack.Screen
          name="Calibration"
          component={CalibrationScreen}
          options={{ ...PANEL_HEADER_OPTIONS, title: 'Calibrate the level' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} options={PANEL_HEADER_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
