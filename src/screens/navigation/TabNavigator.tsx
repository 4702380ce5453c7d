import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../../components/Icon';
import { TAB_BAR_HEIGHT } from '../../shared/theme/layout';
import { TEXT_VARIANTS } from '../../shared/theme/typography';
import { useColors } from '../../shared/theme/useColors';
import { ProofScreen } from '../proof/ProofScreen';
import { AtlasNavigator } from './AtlasNavigator';
import { BenchNavigator } from './BenchNavigator';
import { LogNavigator } from './LogNavigator';
import type { TabParamList } from './routes';
import { TestNavigator } from './TestNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarButtonTestID: `${title} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={25} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_VARIANTS.caption,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="BenchTab"
        component={BenchNavigator}
        options={createTabOptions('Bench', 'camera-iris')}
      />
      <Tab.Screen
        name="AtlasTab"
        component={AtlasNavigator}
        options={createTabOptions('Atlas', 'book-open-page-variant-outline')}
      />
      <Tab.Screen
        name="ProofTab"
        component={ProofScreen}
        options={createTabOptions('Proof', 'spirit-level')}
      />
      <Tab.Screen
        name="LogTab"
        component={LogNavigator}
        options={createTabOptions('Log', 'notebook-outline')}
      />
      <Tab.Screen
        name="TestTab"
        component={TestNavigator}
        options={createTabOptions('Test', 'school-outline')}
      />
    </Tab.Navigator>
  );
}
