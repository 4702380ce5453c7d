import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AtlasEntryScreen, getAtlasEntryOptions } from '../atlas/AtlasEntryScreen';
import { AtlasScreen } from '../atlas/AtlasScreen';
import { GlossaryScreen } from '../atlas/GlossaryScreen';
import { ChapterScreen } from '../handbook/ChapterScreen';
import { HandbookScreen } from '../handbook/HandbookScreen';
import type { AtlasParamList } from './routes';
import { useStackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<AtlasParamList>();

export function AtlasNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Atlas" component={AtlasScreen} options={{ headerShown: false }} />
      <Stack.Screen name="AtlasEntry" component={AtlasEntryScreen} options={getAtlasEntryOptions} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen
        name="Handbook"
        component={HandbookScreen}
        options={{ title: 'The Handbook' }}
      />
      {/* From iOS 26 a swipe anywhere goes back, which conflicts with dragging a figure. */}
      <Stack.Screen
        name="Chapter"
        component={ChapterScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
