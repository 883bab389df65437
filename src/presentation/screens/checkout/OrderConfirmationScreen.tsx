import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { PAYMENT_POLL_INTERVAL_MS } from '../../../constants/timing';
import { getPaymentStage, isOrderPlaced } from '../../../domain/payments';
import { PaymentResult } from '../../components/checkout/PaymentResult';
import { PlacedOrders } from '../../components/checkout/PlacedOrders';
import {
  Button,
  QueryView,
  Screen,
  ScrollContent,
  Typography,
} from '../../components/common';
import { usePaymentState } from '../../hooks/payments';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { StackScreenProps } from '../../navigation/routeParams';
import { selectCartItemCount } from '../../redux/cartSlice';

export function OrderConfirmationScreen({
  route,
  navigation,
}: StackScreenProps<'OrderConfirmation'>) {
  const paymentQuery = usePaymentState(
    route.params.orderId,
    PAYMENT_POLL_INTERVAL_MS,
  );
  const cartItemCount = useSelector(selectCartItemCount);
  const openOrders = useOpenTab('fan', 'FanOrders');
  const stage = paymentQuery.data && getPaymentStage(paymentQuery.data);
  const isPlaced = stage !== undefined && isOrderPlaced(stage);

  useEffect(() => {
    if (isPlaced) {
      // Going back must not lead to the checkout that has just ended.
      navigation.dispatch(state => {
        const routes = state.routes.filter(
          ({ name }) => name !== 'Cart' && name !== 'Checkout',
        );
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    }
  }, [isPlaced, navigation]);

  // A direct debit can fail after it has emptied the cart.
  const footer =
    stage === 'failed' && cartItemCount > 0 ? (
      <>
        <Typography variant="footnote" color="textSecondary" align="center">
          Your items are still in your cart.
        </Typography>
        <Button
          label="Try again"
          onPress={() => navigation.popTo('Checkout')}
        />
      </>
    ) : (
      <Button
        label="Go to My Orders"
        variant={isPlaced ? 'primary' : 'tonal'}
        onPress={openOrders}
      />
    );

  return (
    <Screen title="Your order" footer={footer}>
      <QueryView query={paymentQuery} skeletonHeights={[200, 84]}>
        {payment => (
          <ScrollContent>
            <PaymentResult payment={payment} />
            {isPlaced && <PlacedOrders payment={payment} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
