import Clock from 'lucide-react-native/icons/clock';

import type { PayoutBalance } from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { formatClearingStatus } from '../../../domain/payouts';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  AmountSummary,
  IconCircle,
  MenuRow,
  Sheet,
  Typography,
} from '../common';

interface PendingBalanceRowProps {
  balance: PayoutBalance;
  returnWindowDays: number;
}

/** Shows the amount that clears next, and opens all clearing dates. Hidden if nothing is pending. */
export function PendingBalanceRow({
  balance,
  returnWindowDays,
}: PendingBalanceRowProps) {
  const { currency, pendingMinor, pendingAmounts } = balance;
  const sheet = useDisclosure();
  const lines = pendingAmounts.map(({ status, clearsAt, amountMinor }) => ({
    label: formatClearingStatus(status, clearsAt),
    amountMinor,
  }));
  const [nextLine] = lines;

  if (!nextLine) {
    return null;
  }
  return (
    <>
      <MenuRow
        title={`${formatMoney(pendingMinor, currency)} pending`}
        subtitle={`${nextLine.label}: ${formatMoney(nextLine.amountMinor, currency)}`}
        leading={<IconCircle icon={Clock} tone="warning" />}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Pending earnings" onClose={sheet.close}>
          <Typography color="textSecondary">
            Fans can return an order for {returnWindowDays} days after delivery.
            Then its earnings clear and you can pay them out.
          </Typography>
          <AmountSummary
            currency={currency}
            lines={lines}
            total={{ label: 'Pending', amountMinor: pendingMinor }}
          />
        </Sheet>
      )}
    </>
  );
}
