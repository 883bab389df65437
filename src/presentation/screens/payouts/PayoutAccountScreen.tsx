import { QueryView, Screen } from '../../components/common';
import { PayoutAccountForm } from '../../components/payouts/PayoutAccountForm';
import { usePayoutOverview } from '../../hooks/payouts';

const TITLE = 'Payout account';

export function PayoutAccountScreen() {
  const overviewQuery = usePayoutOverview();
  if (overviewQuery.data) {
    return <PayoutAccountForm title={TITLE} overview={overviewQuery.data} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryView query={overviewQuery}>{() => null}</QueryView>
    </Screen>
  );
}
