import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ComponentType } from 'react';

import type { Role } from '../../data/api/generated/types';
import { CartCountBadge } from '../components/cart/CartCountBadge';
import {
  CreatorUnreadBadge,
  FanUnreadBadge,
} from '../components/messages/UnreadBadges';
import { OpenReportsBadge } from '../components/moderation/OpenReportsBadge';
import { AccountScreen } from '../screens/account/AccountScreen';
import { CartScreen } from '../screens/cart/CartScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { StaffInboundShipmentsScreen } from '../screens/fulfillment/StaffInboundShipmentsScreen';
import { CreatorThreadsScreen } from '../screens/messages/CreatorThreadsScreen';
import { FanThreadsScreen } from '../screens/messages/FanThreadsScreen';
import { StaffAbuseReportsScreen } from '../screens/moderation/StaffAbuseReportsScreen';
import { CreatorOrdersScreen } from '../screens/orders/CreatorOrdersScreen';
import { FanOrdersScreen } from '../screens/orders/FanOrdersScreen';
import { StaffOrdersScreen } from '../screens/orders/StaffOrdersScreen';
import { ProductsScreen } from '../screens/products/ProductsScreen';
import { DiscoverScreen } from '../screens/storefront/DiscoverScreen';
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
    {
      name: 'Products',
      label: 'Products',
      icon: Shirt,
      component: ProductsScreen,
    },
    {
      name: 'CreatorOrders',
      label: 'Orders',
      icon: Package,
      component: CreatorOrdersScreen,
    },
    {
      name: 'CreatorThreads',
      label: 'Messages',
      icon: MessageCircle,
      component: CreatorThreadsScreen,
      Badge: CreatorUnreadBadge,
    },
    ACCOUNT_TAB,
  ],
  fan: [
    {
      name: 'Discover',
      label: 'Discover',
      icon: Compass,
      component: DiscoverScreen,
    },
    {
      name: 'CartTab',
      label: 'Cart',
      icon: ShoppingBag,
      component: CartScreen,
      Badge: CartCountBadge,
    },
    {
      name: 'FanOrders',
      label: 'My Orders',
      icon: Package,
      component: FanOrdersScreen,
      requiresSignIn: true,
    },
    {
      name: 'FanThreads',
      label: 'Messages',
      icon: MessageCircle,
      component: FanThreadsScreen,
      requiresSignIn: true,
      Badge: FanUnreadBadge,
    },
    ACCOUNT_TAB,
  ],
  staff: [
    {
      name: 'StaffInboundShipments',
      label: 'Inbound',
      icon: Warehouse,
      component: StaffInboundShipmentsScreen,
    },
    {
      name: 'StaffOrders',
      label: 'Orders',
      icon: Package,
      component: StaffOrdersScreen,
    },
    {
      name: 'StaffAbuseReports',
      label: 'Reports',
      icon: Flag,
      component: StaffAbuseReportsScreen,
      Badge: OpenReportsBadge,
    },
    ACCOUNT_TAB,
  ],
};
