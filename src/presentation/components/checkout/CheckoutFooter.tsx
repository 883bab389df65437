import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';

import type {
  CreateOrderRequest,
  SepaMandateRequest,
} from '../../../data/api/generated/types';
import type { CheckoutStep } from '../../../domain/checkoutSteps';
import { formatMoney } from '../../../domain/money';
import { useCreateOrder } from '../../hooks/checkout';
import { Button, Notice } from '../common';
import { SepaMandateButton } from './SepaMandateButton';

interface CheckoutFooterProps {
  step: CheckoutStep;
  /** True while the quote is still that of the previous address, currency or code. */
  isQuoteOutdated: boolean;
}

export function CheckoutFooter({ step, isQuoteOutdated }: CheckoutFooterProps) {
  const navigation = useNavigation();
  switch (step.name) {
    case 'enterAddress':
      return (
        <Button
          label="Continue to address"
          requiresConnection
          onPress={() => navigation.navigate('ShippingAddress')}
        />
      );
    case 'editCart':
      return (
        <>
          <Notice tone="error" message={step.reason} />
          <Button label="Edit cart" onPress={() => navigation.goBack()} />
        </>
      );
    case 'changeMethod':
      return (
        <Notice
          tone="error"
          title={step.reason}
          message="Choose another way to pay."
        />
      );
    case 'pay':
      return (
        <PayButton
          request={step.request}
          mandateText={step.mandateText}
          disabled={isQuoteOutdated}
        />
      );
  }
}

interface PayButtonProps {
  request: CreateOrderRequest;
  mandateText: string | null;
  disabled: boolean;
}

function PayButton({ request, mandateText, disabled }: PayButtonProps) {
  const navigation = useNavigation();
  const createOrder = useCreateOrder();
  const buyLabel = `Buy now · ${formatMoney(request.expectedTotalMinor, request.currency)}`;

  async function submitOrder(sepaMandate?: SepaMandateRequest) {
    const { orderId, approvalUrl } = await createOrder({
      ...request,
      sepaMandate,
    });
    navigation.navigate(approvalUrl ? 'Payment' : 'OrderConfirmation', {
      orderId,
    });
  }

  return mandateText === null ? (
    <Button
      label={buyLabel}
      icon={Lock}
      disabled={disabled}
      requiresConnection
      onPress={() => submitOrder()}
    />
  ) : (
    <SepaMandateButton
      mandateText={mandateText}
      initialHolderName={request.shippingAddress.name}
      submitLabel={buyLabel}
      disabled={disabled}
      onSubmit={submitOrder}
    />
  );
}
