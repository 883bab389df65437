import { FormLoader } from '../../components/forms';
import { PayoutAccountForm } from '../../components/payouts/PayoutAccountForm';
import { usePayoutOverview } from '../../hooks/payouts';

const TITLE = 'Payout account';

export function PayoutAccountScreen() {
  const overviewQuery = usePayoutOverview();
  return (
    <FormLoader title={TITLE} query={overviewQuery}>
      {overview => <PayoutAccountForm title={TITLE} overview={overview} />}
    </FormLoader>
  );
}
