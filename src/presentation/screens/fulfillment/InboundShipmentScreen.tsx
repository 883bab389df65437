import Truck from 'lucide-react-native/icons/truck';

import {
  formatKitTitle,
  getKitReturnLabelDocument,
} from '../../../domain/inboundShipments';
import { Button, Screen, ScrollingQueryView } from '../../components/common';
import { CancelKitRequestButton } from '../../components/fulfillment/CancelKitRequestButton';
import {
  InboundContentsSection,
  InboundTimelineCard,
  InboundTrackingSection,
  KitDocumentCard,
} from '../../components/fulfillment/InboundSections';
import { InboundStatusNotice } from '../../components/fulfillment/InboundStatusNotice';
import { TrackingSheet } from '../../components/orders/TrackingSheet';
import {
  useInboundShipment,
  useSetInboundTracking,
} from '../../hooks/inboundShipments';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { StackScreenProps } from '../../navigation/routeParams';

export function InboundShipmentScreen({
  route,
}: StackScreenProps<'InboundShipment'>) {
  const { inboundShipmentId } = route.params;
  const shipmentQuery = useInboundShipment(inboundShipmentId);
  const setTracking = useSetInboundTracking(inboundShipmentId);
  const trackingSheet = useDisclosure();

  const footer = shipmentQuery.data?.status === 'kit_sent' && (
    <Button
      label="Add tracking"
      icon={Truck}
      onPress={trackingSheet.open}
      requiresConnection
    />
  );

  return (
    <Screen title={formatKitTitle(shipmentQuery.data)} footer={footer}>
      <ScrollingQueryView query={shipmentQuery}>
        {shipment => (
          <>
            <InboundStatusNotice shipment={shipment} />
            <InboundTrackingSection
              title="Your parcel to us"
              tracking={shipment.inboundTracking}
              onCorrect={
                shipment.canSetTracking ? trackingSheet.open : undefined
              }
            />
            <InboundTrackingSection
              title="Our kit to you"
              tracking={shipment.kitTracking}
            />
            {shipment.canPrintReturnLabel && (
              <KitDocumentCard
                document={getKitReturnLabelDocument(shipment)}
                description="A copy of the label in your kit"
              />
            )}
            <InboundContentsSection contents={shipment.contents} />
            <InboundTimelineCard steps={shipment.timeline} />
            {shipment.canCancel && (
              <CancelKitRequestButton shipmentId={shipment.id} />
            )}
          </>
        )}
      </ScrollingQueryView>
      {trackingSheet.isOpen && (
        <TrackingSheet
          title="Your parcel to us"
          message="The tracking number is on the receipt from your carrier."
          submitLabel="Save tracking"
          initialTracking={shipmentQuery.data?.inboundTracking}
          onSubmit={setTracking.mutateAsync}
          onClose={trackingSheet.close}
        />
      )}
    </Screen>
  );
}
