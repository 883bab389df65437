import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { Role } from '../../data/api/generated/types';
import { renderWithSignInGate } from '../components/auth/SignInGate';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routeParams';
import { TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ role }: { role: Role }) {
  const tabs = TABS_BY_ROLE[role];
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <FloatingTabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component, requiresSignIn }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          layout={requiresSignIn ? renderWithSignInGate : undefined}
        />
      ))}
    </Tab.Navigator>
  );
}
