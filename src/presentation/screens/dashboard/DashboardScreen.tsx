import { useNavigation } from '@react-navigation/native';
import Shirt from 'lucide-react-native/icons/shirt';

import type { Dashboard } from '../../../data/api/generated/types';
import { LowStockList } from '../../components/analytics/LowStockList';
import { SalesChart } from '../../components/analytics/SalesChart';
import {
  Screen,
  ScrollingQueryView,
  StatusView,
} from '../../components/common';
import { CountTiles } from '../../components/dashboard/CountTiles';
import { LiveBadge } from '../../components/dashboard/LiveBadge';
import { RevenueCard } from '../../components/dashboard/RevenueCard';
import { SetupChecklist } from '../../components/dashboard/SetupChecklist';
import { Shortcuts } from '../../components/dashboard/Shortcuts';
import { SuspensionAlert } from '../../components/dashboard/SuspensionAlert';
import { useDashboard } from '../../hooks/stats';

export function DashboardScreen() {
  const dashboardQuery = useDashboard();
  return (
    <Screen
      title="Dashboard"
      overline={dashboardQuery.data?.shopName}
      headerAction={<LiveBadge />}
    >
      <ScrollingQueryView
        query={dashboardQuery}
        skeletonHeights={[88, 76, 196, 68]}
      >
        {dashboard => (
          <>
            {dashboard.suspension && (
              <SuspensionAlert suspension={dashboard.suspension} />
            )}
            {dashboard.hasProducts ? (
              <SalesOverview dashboard={dashboard} />
            ) : (
              <EmptyShopOverview dashboard={dashboard} />
            )}
          </>
        )}
      </ScrollingQueryView>
    </Screen>
  );
}

function SalesOverview({ dashboard }: { dashboard: Dashboard }) {
  return (
    <>
      <SetupChecklist dashboard={dashboard} />
      <RevenueCard dashboard={dashboard} />
      <CountTiles dashboard={dashboard} />
      <SalesChart
        dailySales={dashboard.dailySales}
        currency={dashboard.currency}
      />
      <Shortcuts />
      <LowStockList lowStock={dashboard.lowStock} />
    </>
  );
}

function EmptyShopOverview({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useNavigation();
  return (
    <>
      <StatusView
        icon={Shirt}
        title="List your first product"
        message="Give your fans something to buy."
        action={{
          label: 'Add a product',
          requiresConnection: true,
          onPress: () => navigation.navigate('ProductEditor'),
        }}
      />
      <SetupChecklist dashboard={dashboard} />
      <Shortcuts />
    </>
  );
}
