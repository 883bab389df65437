import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  AbuseTargetType,
  StatsDayCount,
  ThreadRole,
  Tier,
} from '../../data/api/generated/types';
import type { PdfDocument } from '../../domain/orderDocuments';
import type { ProductFilter } from '../../domain/products';
import type { ThreadOrigin } from '../../domain/threads';

export type TabParamList = {
  Dashboard: undefined;
  Products: { filter: ProductFilter } | undefined;
  CreatorOrders:
    { filter: 'open' | 'shipped' | 'delivered' | 'cancelled' } | undefined;
  CreatorThreads: { filter: 'all' | 'unread' } | undefined;
  Discover: undefined;
  CartTab: undefined;
  FanOrders: undefined;
  FanThreads: { filter: 'all' | 'unread' } | undefined;
  StaffInboundShipments: undefined;
  StaffOrders: undefined;
  StaffAbuseReports: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  GuestSignIn: undefined;

  ShopSetup: undefined;
  ProductsTabRedirect: undefined;
  /** `tier` is preselected for a new product. */
  ProductEditor: { productId?: string; tier?: Tier } | undefined;
  CreatorOrder: { orderId: string };
  Analytics: { dayCount: StatsDayCount } | undefined;
  Share: { productId: string } | undefined;
  Fulfillment: undefined;
  KitRequest: { variantId: string } | undefined;
  InboundShipment: { inboundShipmentId: string };
  Payouts: undefined;
  PayoutAccount: undefined;
  EarningsStatement: undefined;
  DiscountCodes: undefined;
  DiscountCodeEditor: undefined;

  Shop: { slug: string; ref?: string };
  Product: { slug: string; productId: string; ref?: string };
  Cart: undefined;
  Checkout: undefined;
  ShippingAddress: undefined;
  Payment: { orderId: string };
  OrderConfirmation: { orderId: string };
  FanOrder: { orderId: string };
  OrderReturnRequest: { orderId: string };

  StaffInboundShipment: { inboundShipmentId: string };
  StaffInboundCount: { inboundShipmentId: string };
  StaffWarehouseStock: undefined;
  StaffOrder: { orderId: string };
  StaffOrderReturns: undefined;
  StaffOrderReturn: { orderReturnId: string };
  StaffAbuseReport: { abuseReportId: string };

  /** The first message that is sent refers to the given product or order. */
  Thread: { threadId: string } | ThreadOrigin;
  ThreadOrders: { threadId: string; role: ThreadRole };
  DocumentViewer: PdfDocument;
  AbuseReportForm: {
    targetType: AbuseTargetType;
    targetId: string;
  };
  EditProfile: undefined;
  PrivacyAndSecurity: undefined;
  BlockList: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<'Home'>
  >;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation reads the types of useNavigation from this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
