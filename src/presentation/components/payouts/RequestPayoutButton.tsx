import { useNavigation } from '@react-navigation/native';

import type {
  MaskedPayoutAccount,
  PayoutBalance,
} from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { isAccountRefusal } from '../../../domain/payouts';
import { useRequestPayout } from '../../hooks/payouts';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, ConfirmSheet, useToast } from '../common';

interface RequestPayoutButtonProps {
  balance: PayoutBalance;
  account: MaskedPayoutAccount | null;
}

/** Leads to the account setup if `account` cannot receive the balance. Hidden for other refusals. */
export function RequestPayoutButton({
  balance,
  account,
}: RequestPayoutButtonProps) {
  const { currency, payableMinor, canRequestPayout, refusal } = balance;
  const navigation = useNavigation();
  const showToast = useToast();
  const requestPayout = useRequestPayout();
  const sheet = useDisclosure();

  async function handleConfirm() {
    const payout = await requestPayout.mutateAsync({ currency });
    showToast(
      `Payout of ${formatMoney(payout.amountMinor, currency)} requested`,
    );
  }

  if (!canRequestPayout && !isAccountRefusal(refusal)) {
    return null;
  }
  return (
    <>
      <Button
        label="Request payout"
        accessibilityLabel={`Request payout in ${currency}`}
        variant="floating"
        size="small"
        onPress={
          canRequestPayout
            ? sheet.open
            : () => navigation.navigate('PayoutAccount')
        }
        requiresConnection
      />
      {sheet.isOpen && account && (
        <ConfirmSheet
          title={`Pay out ${formatMoney(payableMinor, currency)}?`}
          message={`We send it to ${account.maskedIdentifier}, free of charge.`}
          confirmLabel="Yes, pay out"
          variant="primary"
          onConfirm={handleConfirm}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
