import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';

import type { PaymentState } from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { getPaymentStage, isOrderPlaced } from '../../../domain/payments';
import { useTheme } from '../../theme';
import { StatusView, type StatusViewProps } from '../common';

function describePayment(
  payment: PaymentState,
): StatusViewProps & { isInProgress?: boolean } {
  const total = formatMoney(payment.totalMinor, payment.currency);
  switch (getPaymentStage(payment)) {
    case 'awaitingApproval':
      return {
        icon: Hourglass,
        title: 'Confirming your payment',
        message: 'This takes a few seconds.',
        isInProgress: true,
      };
    case 'capturing':
      return {
        icon: Hourglass,
        tone: 'warning',
        title: 'This is taking a little longer',
        message:
          "There's no need to pay again. You can leave, and we'll email you the result.",
        isInProgress: true,
      };
    case 'awaitingDebit':
      return {
        icon: Landmark,
        title: 'Order placed',
        message:
          "Your items are held, and ship once your bank has paid. We'll email you then.",
      };
    case 'paid':
      return {
        icon: Check,
        tone: 'success',
        title: 'Order confirmed',
        message: `You paid ${total}. Thank you for supporting ${payment.shop.displayName}! We'll email you when it ships.`,
      };
    case 'failed':
      return {
        icon: X,
        tone: 'error',
        title: "The payment didn't go through",
        message: payment.failureReason ?? undefined,
      };
  }
}

export function PaymentResult({ payment }: { payment: PaymentState }) {
  const { colors } = useTheme();
  const { isInProgress, ...status } = describePayment(payment);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(status.title);
  }, [status.title]);

  return (
    <View style={!isOrderPlaced(getPaymentStage(payment)) && styles.centered}>
      <View>
        <StatusView {...status} />
      </View>
      {isInProgress && <ActivityIndicator color={colors.primaryText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
