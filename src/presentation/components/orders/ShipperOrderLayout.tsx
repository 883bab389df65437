import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';

import type {
  CreatorOrder,
  StaffOrder,
} from '../../../data/api/generated/types';
import { useShipOrder } from '../../hooks/orders';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, Screen, useToast } from '../common';
import { TrackingSheet } from './TrackingSheet';

interface ShipperOrderLayoutProps {
  orderId: string;
  /** Undefined until it has loaded. */
  order: CreatorOrder | StaffOrder | undefined;
  children: ReactNode;
}

/** An order's screen for the creator or staff, with "Mark shipped" in its footer. */
export function ShipperOrderLayout({
  orderId,
  order,
  children,
}: ShipperOrderLayoutProps) {
  const shipOrder = useShipOrder(orderId);
  const sheet = useDisclosure();
  const showToast = useToast();
  return (
    <Screen
      title={order ? `Order #${order.number}` : 'Order'}
      footer={
        order?.canShip && (
          <Button
            label="Mark shipped"
            icon={Truck}
            onPress={sheet.open}
            requiresConnection
          />
        )
      }
    >
      {children}
      {sheet.isOpen && (
        <TrackingSheet
          title="Add tracking"
          message="We email the tracking number to the buyer."
          submitLabel="Confirm shipment"
          onSubmit={async request => {
            await shipOrder.mutateAsync(request);
            showToast('Marked as shipped');
          }}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
