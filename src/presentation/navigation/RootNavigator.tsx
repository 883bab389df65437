import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { renderWithSignInGate } from '../components/auth/SignInGate';
import { selectSignOutCount } from '../redux/sessionSlice';
import { BlockListScreen } from '../screens/account/BlockListScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { PrivacyAndSecurityScreen } from '../screens/account/PrivacyAndSecurityScreen';
import { GuestSignInScreen } from '../screens/auth/GuestSignInScreen';
import { CartScreen } from '../screens/cart/CartScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { OrderConfirmationScreen } from '../screens/checkout/OrderConfirmationScreen';
import { PaymentScreen } from '../screens/checkout/PaymentScreen';
import { ShippingAddressScreen } from '../screens/checkout/ShippingAddressScreen';
import { AnalyticsScreen } from '../screens/dashboard/AnalyticsScreen';
import { ShareScreen } from '../screens/dashboard/ShareScreen';
import { DiscountCodeEditorScreen } from '../screens/discounts/DiscountCodeEditorScreen';
import { DiscountCodesScreen } from '../screens/discounts/DiscountCodesScreen';
import { DocumentViewerScreen } from '../screens/documents/DocumentViewerScreen';
import { FulfillmentScreen } from '../screens/fulfillment/FulfillmentScreen';
import { InboundShipmentScreen } from '../screens/fulfillment/InboundShipmentScreen';
import { KitRequestScreen } from '../screens/fulfillment/KitRequestScreen';
import { StaffInboundCountScreen } from '../screens/fulfillment/StaffInboundCountScreen';
import { StaffInboundShipmentScreen } from '../screens/fulfillment/StaffInboundShipmentScreen';
import { StaffWarehouseStockScreen } from '../screens/fulfillment/StaffWarehouseStockScreen';
import { ThreadOrdersScreen } from '../screens/messages/ThreadOrdersScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { AbuseReportFormScreen } from '../screens/moderation/AbuseReportFormScreen';
import { StaffAbuseReportScreen } from '../screens/moderation/StaffAbuseReportScreen';
import { OrderReturnRequestScreen } from '../screens/orderReturns/OrderReturnRequestScreen';
import { StaffOrderReturnScreen } from '../screens/orderReturns/StaffOrderReturnScreen';
import { StaffOrderReturnsScreen } from '../screens/orderReturns/StaffOrderReturnsScreen';
import { CreatorOrderScreen } from '../screens/orders/CreatorOrderScreen';
import { FanOrderScreen } from '../screens/orders/FanOrderScreen';
import { StaffOrderScreen } from '../screens/orders/StaffOrderScreen';
import { EarningsStatementScreen } from '../screens/payouts/EarningsStatementScreen';
import { PayoutAccountScreen } from '../screens/payouts/PayoutAccountScreen';
import { PayoutsScreen } from '../screens/payouts/PayoutsScreen';
import { ProductEditorScreen } from '../screens/products/ProductEditorScreen';
import { ShopSetupScreen } from '../screens/shopSetup/ShopSetupScreen';
import { ProductScreen } from '../screens/storefront/ProductScreen';
import { ShopScreen } from '../screens/storefront/ShopScreen';
import { HomeNavigator } from './HomeNavigator';
import { ProductsTabRedirect } from './ProductsTabRedirect';
import type { RootStackParamList } from './routeParams';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const navigationKey = `account-${useSelector(selectSignOutCount)}`;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={navigationKey}>
        <Stack.Screen name="Home" component={HomeNavigator} />
        <Stack.Screen name="GuestSignIn" component={GuestSignInScreen} />
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen name="Cart" component={CartScreen} />
      </Stack.Group>

      <Stack.Group
        navigationKey={navigationKey}
        screenLayout={renderWithSignInGate}
      >
        <Stack.Screen name="ShopSetup" component={ShopSetupScreen} />
        <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
        <Stack.Screen name="DiscountCodes" component={DiscountCodesScreen} />
        <Stack.Screen
          name="DiscountCodeEditor"
          component={DiscountCodeEditorScreen}
        />
        <Stack.Screen name="Analytics" component={AnalyticsScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="FanOrder" component={FanOrderScreen} />
        <Stack.Screen name="CreatorOrder" component={CreatorOrderScreen} />
        <Stack.Screen name="StaffOrder" component={StaffOrderScreen} />
        <Stack.Screen
          name="OrderReturnRequest"
          component={OrderReturnRequestScreen}
        />
        <Stack.Screen
          name="StaffOrderReturn"
          component={StaffOrderReturnScreen}
        />
        <Stack.Screen
          name="StaffOrderReturns"
          component={StaffOrderReturnsScreen}
        />
        <Stack.Screen name="Fulfillment" component={FulfillmentScreen} />
        <Stack.Screen name="KitRequest" component={KitRequestScreen} />
        <Stack.Screen
          name="InboundShipment"
          component={InboundShipmentScreen}
        />
        <Stack.Screen
          name="StaffInboundShipment"
          component={StaffInboundShipmentScreen}
        />
        <Stack.Screen
          name="StaffInboundCount"
          component={StaffInboundCountScreen}
        />
        <Stack.Screen
          name="StaffWarehouseStock"
          component={StaffWarehouseStockScreen}
        />
        <Stack.Screen name="Payouts" component={PayoutsScreen} />
        <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
        <Stack.Screen
          name="EarningsStatement"
          component={EarningsStatementScreen}
        />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen
          name="ShippingAddress"
          component={ShippingAddressScreen}
        />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen
          name="OrderConfirmation"
          component={OrderConfirmationScreen}
        />
        <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
        <Stack.Screen
          name="ProductsTabRedirect"
          component={ProductsTabRedirect}
        />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="ThreadOrders" component={ThreadOrdersScreen} />
        <Stack.Screen
          name="AbuseReportForm"
          component={AbuseReportFormScreen}
        />
        <Stack.Screen
          name="StaffAbuseReport"
          component={StaffAbuseReportScreen}
        />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen
          name="PrivacyAndSecurity"
          component={PrivacyAndSecurityScreen}
        />
        <Stack.Screen name="BlockList" component={BlockListScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
