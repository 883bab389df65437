import type {
  CreatorOrder,
  StaffOrder,
} from '../../../data/api/generated/types';
import type { Shipper } from '../../../domain/orderDocuments';
import { useCorrectOrderTracking } from '../../hooks/orders';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Notice } from '../common';
import { AddressSection } from './AddressSection';
import { OrderDocumentsSection } from './ShippingDocuments';
import { TrackingCard } from './TrackingCard';
import { TrackingSheet } from './TrackingSheet';

const SENDER_HINT_BY_SHIPPER: Record<Shipper, string> = {
  creator:
    'Enter this sender when you buy postage, so that your own name and address stay private.',
  staff: 'Enter this sender when you buy postage.',
};

interface ShippingSectionsProps {
  shipper: Shipper;
  order: CreatorOrder | StaffOrder;
}

/** What the shipper needs for the parcel: tracking, both addresses and the documents. */
export function ShippingSections({ shipper, order }: ShippingSectionsProps) {
  const correctTracking = useCorrectOrderTracking(order.id);
  const trackingSheet = useDisclosure();
  return (
    <>
      {order.tracking && (
        <TrackingCard
          tracking={order.tracking}
          onCorrect={order.canCorrectTracking ? trackingSheet.open : undefined}
        />
      )}
      {order.shippingAddress ? (
        <AddressSection
          title="Ship to"
          address={order.shippingAddress}
          copySubject="shipping address"
        />
      ) : (
        <Notice
          tone="neutral"
          message="To protect the buyer, their address is no longer shown."
        />
      )}
      {order.canShip && (
        <AddressSection
          title="Sender on the label"
          address={order.senderAddress}
          copySubject="sender address"
          hint={SENDER_HINT_BY_SHIPPER[shipper]}
        />
      )}
      {order.canPrintDocuments && (
        <OrderDocumentsSection shipper={shipper} order={order} />
      )}
      {trackingSheet.isOpen && (
        <TrackingSheet
          title="Correct tracking"
          message="We email the new tracking number to the buyer."
          submitLabel="Save tracking"
          initialTracking={order.tracking}
          onSubmit={correctTracking.mutateAsync}
          onClose={trackingSheet.close}
        />
      )}
    </>
  );
}
