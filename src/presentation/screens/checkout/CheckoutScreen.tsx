import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import type { PaymentMethod } from '../../../data/api/generated/types';
import { getCheckoutStep } from '../../../domain/checkoutSteps';
import { CheckoutFooter } from '../../components/checkout/CheckoutFooter';
import { CheckoutItems } from '../../components/checkout/CheckoutItems';
import { CurrencyButton } from '../../components/checkout/CurrencyButton';
import { DiscountCodeButton } from '../../components/checkout/DiscountCodeButton';
import { PaymentMethodSection } from '../../components/checkout/PaymentMethodSection';
import { PendingPurchaseNotices } from '../../components/checkout/PendingPurchaseNotices';
import { QuoteSummary } from '../../components/checkout/QuoteSummary';
import { ShippingAddressSection } from '../../components/checkout/ShippingAddressSection';
import {
  QueryView,
  Row,
  Screen,
  ScrollContent,
  StatusView,
} from '../../components/common';
import {
  useCheckoutQuote,
  useRegionCountrySync,
  useShippingAddress,
} from '../../hooks/checkout';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRegion } from '../../hooks/useRegion';
import {
  selectCartItemCount,
  selectCartLineRequests,
  selectCartRef,
} from '../../redux/cartSlice';

export function CheckoutScreen() {
  const openOrders = useOpenTab('fan', 'FanOrders');
  // The result of an earlier payment can empty the cart while this screen is open.
  return useSelector(selectCartItemCount) > 0 ? (
    <CheckoutForm />
  ) : (
    <Screen title="Checkout">
      <StatusView
        icon={ShoppingBag}
        title="Nothing left to pay"
        message="What you bought is in My Orders."
        action={{ label: 'Go to My Orders', onPress: openOrders }}
      />
    </Screen>
  );
}

function CheckoutForm() {
  const lines = useSelector(selectCartLineRequests);
  const ref = useSelector(selectCartRef);
  const region = useRegion();
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>('card');
  const [discountCode, setDiscountCode] = useState<string | null>(null);

  const addressQuery = useShippingAddress();
  const shippingAddress = addressQuery.data;
  useRegionCountrySync(shippingAddress?.country);

  const quoteRequest = {
    lines,
    discountCode,
    currency: region.currency,
    country: shippingAddress?.country ?? region.country,
    postalCode: shippingAddress?.postalCode,
  };
  const quoteQuery = useCheckoutQuote(quoteRequest);

  const footer = quoteQuery.data && shippingAddress !== undefined && (
    <CheckoutFooter
      step={getCheckoutStep(quoteQuery.data, {
        lines,
        shippingAddress,
        paymentMethod,
        ref,
      })}
      isQuoteOutdated={quoteQuery.isPlaceholderData}
    />
  );

  return (
    <Screen title="Checkout" footer={footer}>
      <QueryView query={addressQuery}>
        {address => (
          <QueryView query={quoteQuery}>
            {quote => (
              <ScrollContent onRefresh={quoteQuery.refetch}>
                <PendingPurchaseNotices />
                <CheckoutItems quote={quote} />
                <ShippingAddressSection address={address} />
                <PaymentMethodSection
                  options={quote.paymentMethods}
                  value={paymentMethod}
                  onSelect={setPaymentMethod}
                />
                <Row align="stretch" gap="sm">
                  <CurrencyButton />
                  <DiscountCodeButton
                    quoteRequest={quoteRequest}
                    onChange={setDiscountCode}
                  />
                </Row>
                <QuoteSummary quote={quote} />
              </ScrollContent>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
