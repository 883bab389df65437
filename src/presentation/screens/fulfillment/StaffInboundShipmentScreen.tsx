import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import type { StaffInboundShipment } from '../../../data/api/generated/types';
import {
  formatKitTitle,
  getInboundBadge,
  getKitLabelsDocument,
} from '../../../domain/inboundShipments';
import {
  Badge,
  Button,
  Row,
  Screen,
  Typography,
} from '../../components/common';
import {
  InboundContentsSection,
  InboundTimelineCard,
  InboundTrackingSection,
  KitDocumentCard,
} from '../../components/fulfillment/InboundSections';
import {
  KitTrackingSection,
  SendKitButton,
} from '../../components/fulfillment/KitTracking';
import { AddressSection } from '../../components/orders/AddressSection';
import { OrderQueryView } from '../../components/orders/OrderQueryView';
import { useStaffInboundShipment } from '../../hooks/inboundShipments';
import type { StackScreenProps } from '../../navigation/routeParams';

export function StaffInboundShipmentScreen({
  navigation,
  route,
}: StackScreenProps<'StaffInboundShipment'>) {
  const shipmentQuery = useStaffInboundShipment(route.params.inboundShipmentId);
  const shipment = shipmentQuery.data;

  const sendButton = shipment?.canSendKit && (
    <SendKitButton shipmentId={shipment.id} />
  );
  const receiveButton = shipment?.canReceive && (
    <Button
      label="Count and receive"
      icon={ClipboardCheck}
      onPress={() => navigation.navigate('StaffInboundCount', route.params)}
      requiresConnection
    />
  );

  return (
    <Screen
      title={formatKitTitle(shipment)}
      footer={sendButton || receiveButton}
    >
      <OrderQueryView query={shipmentQuery}>
        {data => <ShipmentDetails shipment={data} />}
      </OrderQueryView>
    </Screen>
  );
}

function ShipmentDetails({ shipment }: { shipment: StaffInboundShipment }) {
  return (
    <>
      <Row justify="space-between" gap="md">
        <Typography variant="heading">{shipment.shopName}</Typography>
        <Badge {...getInboundBadge('staff', shipment)} />
      </Row>
      <InboundContentsSection contents={shipment.contents} />
      {shipment.canSendKit && (
        <KitDocumentCard
          document={getKitLabelsDocument(shipment)}
          description="The address label, and a return label to put inside"
        />
      )}
      {shipment.kitAddress && (
        <AddressSection
          title="Send the kit to"
          address={shipment.kitAddress}
          copySubject="kit address"
          hint="This address is private. Keep the shop's name off the parcel."
        />
      )}
      <InboundTimelineCard steps={shipment.timeline} />
      <InboundTrackingSection
        title="Parcel to the warehouse"
        tracking={shipment.inboundTracking}
      />
      <KitTrackingSection shipment={shipment} />
    </>
  );
}
