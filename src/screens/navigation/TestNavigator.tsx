import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AtlasEntryScreen, getAtlasEntryOptions } from '../atlas/AtlasEntryScreen';
import { QuestionScreen } from '../quiz/QuestionScreen';
import { TestResultScreen } from '../quiz/TestResultScreen';
import { TestScreen } from '../quiz/TestScreen';
import type { TestParamList } from './routes';
import { useStackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<TestParamList>();

export function TestNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Test" component={TestScreen} options={{ headerShown: false }} />
      <Stack.Screen
        name="Question"
        component={QuestionScreen}
        options={{ headerShown: false, gestureEnabled: false }}
      />
      <Stack.Screen
        name="TestResult"
        component={TestResultScreen}
        options={{ title: 'Your score' }}
      />
      <Stack.Screen name="AtlasEntry" component={AtlasEntryScreen} options={getAtlasEntryOptions} />
    </Stack.Navigator>
  );
}
