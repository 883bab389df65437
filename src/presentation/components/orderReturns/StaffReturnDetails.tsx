import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';

import type { StaffOrderReturn } from '../../../data/api/generated/types';
import { formatDateTime } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import {
  getForwardingLabelDocument,
  POSTAGE_NOTICE,
} from '../../../domain/orderDocuments';
import { getStaffReturnBadge } from '../../../domain/orderReturns';
import { joinDetails } from '../../../domain/text';
import { Card, MenuRow, Notice, Timeline, type TimelineStep } from '../common';
import { AddressSection } from '../orders/AddressSection';
import { OrderItemsCard } from '../orders/OrderItemsCard';
import { TrackingCard } from '../orders/TrackingCard';

const RESOLUTION_STEP_BY_STATUS: Record<
  StaffOrderReturn['status'],
  TimelineStep
> = {
  requested: { title: 'Refund', status: 'upcoming' },
  refunded: { title: 'Refunded', status: 'done' },
  rejected: { title: 'Rejected', status: 'failed' },
};

export function StaffReturnDetails({
  orderReturn,
}: {
  orderReturn: StaffOrderReturn;
}) {
  const navigation = useNavigation();
  const { forwardingAddress, forwardingTracking } = orderReturn;
  return (
    <>
      <OrderItemsCard
        title={orderReturn.shopName}
        badge={getStaffReturnBadge(orderReturn)}
        items={orderReturn.items}
      />
      {orderReturn.isPaymentReversed && (
        <Notice
          tone="warning"
          message="The payment was reversed, so the buyer already has their money back."
        />
      )}
      <Card>
        <Timeline steps={buildReturnSteps(orderReturn)} />
      </Card>
      {forwardingTracking && <TrackingCard tracking={forwardingTracking} />}
      {forwardingAddress && (
        <>
          <AddressSection
            title="Forward to"
            address={forwardingAddress}
            copySubject="forwarding address"
          />
          <Card variant="rows">
            <MenuRow
              icon={Tag}
              title="Forwarding label"
              subtitle={POSTAGE_NOTICE}
              onPress={() =>
                navigation.navigate(
                  'DocumentViewer',
                  getForwardingLabelDocument(orderReturn.id),
                )
              }
              requiresConnection
            />
          </Card>
        </>
      )}
    </>
  );
}

function buildReturnSteps(orderReturn: StaffOrderReturn): TimelineStep[] {
  const {
    status,
    createdAt,
    resolvedAt,
    refundMinor,
    currency,
    rejectionReason,
  } = orderReturn;
  const steps: TimelineStep[] = [
    {
      title: 'Return started',
      detail: formatDateTime(createdAt),
      status: 'done',
    },
    {
      ...RESOLUTION_STEP_BY_STATUS[status],
      detail: joinDetails(
        resolvedAt
          ? formatDateTime(resolvedAt)
          : 'Once you have checked the parcel',
        refundMinor !== null && formatMoney(refundMinor, currency),
        rejectionReason,
      ),
    },
  ];
  if (orderReturn.isAwaitingForwarding) {
    steps.push({ title: 'Forward to the creator', status: 'upcoming' });
  }
  if (orderReturn.forwardingTracking) {
    steps.push({ title: 'Forwarded to the creator', status: 'done' });
  }
  return steps;
}
