import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from '../components/common/FloatingTabBar';
import { Icon } from '../components/common/Icon';
import { CellarScreen } from '../screens/batches/CellarScreen';
import { InventoryScreen } from '../screens/bottles/InventoryScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ToDoScreen } from '../screens/tasks/ToDoScreen';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Cellar: 'demijohn',
  Inventory: 'bottle',
  ToDo: 'checkmark-circle',
  Learn: 'book',
  More: 'ellipsis-horizontal-circle',
} as const;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={props => <FloatingTabBar {...props} />}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarIcon: ({ focused, color, size }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            color={color}
            size={size}
          />
        ),
      })}
    >
      <Tabs.Screen name="Cellar" component={CellarScreen} />
      <Tabs.Screen name="Inventory" component={InventoryScreen} />
      <Tabs.Screen name="ToDo" component={ToDoScreen} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
