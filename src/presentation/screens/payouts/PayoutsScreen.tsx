import Wallet from 'lucide-react-native/icons/wallet';

import {
  PaginatedList,
  QueryView,
  Screen,
  StatusView,
} from '../../components/common';
import { PayoutCard } from '../../components/payouts/PayoutCard';
import { PayoutOverviewHeader } from '../../components/payouts/PayoutOverviewHeader';
import { usePayoutOverview, usePayouts } from '../../hooks/payouts';

export function PayoutsScreen() {
  const overviewQuery = usePayoutOverview();
  const payoutsQuery = usePayouts();
  return (
    <Screen title="Payouts">
      <QueryView query={overviewQuery} skeletonHeights={[88, 190, 80, 80]}>
        {overview => (
          <PaginatedList
            query={payoutsQuery}
            header={<PayoutOverviewHeader overview={overview} />}
            renderItem={payout => <PayoutCard payout={payout} />}
            onRefresh={() =>
              Promise.all([overviewQuery.refetch(), payoutsQuery.refetch()])
            }
            emptyView={
              <StatusView
                icon={Wallet}
                title="No payouts yet"
                message={`Earnings become available ${overview.returnWindowDays} days after delivery. Then you can request a payout at any time.`}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
