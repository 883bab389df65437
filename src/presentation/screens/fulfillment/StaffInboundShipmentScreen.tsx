import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Truck from 'lucide-react-native/icons/truck';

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
  ScrollingQueryView,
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
  SendKitSheet,
} from '../../components/fulfillment/KitTracking';
import { AddressSection } from '../../components/orders/AddressSection';
import { useStaffInboundShipment } from '../../hooks/inboundShipments';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { StackScreenProps } from '../../navigation/routeParams';

export function StaffInboundShipmentScreen({
  navigation,
  route,
}: StackScreenProps<'StaffInboundShipment'>) {
  const shipmentQuery = useStaffInboundShipment(route.params.inboundShipmentId);
  const shipment = shipmentQuery.data;
  const sendSheet = useDisclosure();

  const sendButton = shipment?.canSendKit && (
    <Button
      label="Mark kit sent"
      icon={Truck}
      onPress={sendSheet.open}
      requiresConnection
    />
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
      <ScrollingQueryView query={shipmentQuery}>
        {data => <ShipmentDetails shipment={data} />}
      </ScrollingQueryView>
      {shipment && sendSheet.isOpen && (
        <SendKitSheet shipmentId={shipment.id} onClose={sendSheet.close} />
      )}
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
