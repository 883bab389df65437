import type { LucideIcon } from 'lucide-react-native';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import User from 'lucide-react-native/icons/user';
import type { ComponentType } from 'react';

import type { Role } from '../../data/api/generated/types';
import { AccountScreen } from '../screens/account/AccountScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import type { TabParamList } from './routeParams';

export interface TabDefinition {
  name: keyof TabParamList;
  label: string;
  icon: LucideIcon;
  component: ComponentType;
  /** Guests get a prompt to sign in instead of the screen. */
  requiresSignIn?: boolean;
  /** Rendered on the icon's corner, such as a count of unread messages. */
  Badge?: ComponentType;
}

const ACCOUNT_TAB: TabDefinition = {
  name: 'Account',
  label: 'Account',
  icon: User,
  component: AccountScreen,
};

export const TABS_BY_ROLE: Record<Role, TabDefinition[]> = {
  creator: [
    {
      name: 'Dashboard',
      label: 'Dashboard',
      icon: LayoutDashboard,
      component: DashboardScreen,
    },
    ACCOUNT_TAB,
  ],
  fan: [ACCOUNT_TAB],
  staff: [ACCOUNT_TAB],
};
