/** The staff's controls for the parcel that takes a kit to its creator. */
import Truck from 'lucide-react-native/icons/truck';

import type { StaffInboundShipment } from '../../../data/api/generated/types';
import {
  useCorrectKitTracking,
  useSendKit,
} from '../../hooks/inboundShipments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, useToast } from '../common';
import { TrackingSheet } from '../orders/TrackingSheet';
import { InboundTrackingSection } from './InboundSections';

export function SendKitButton({ shipmentId }: { shipmentId: string }) {
  const showToast = useToast();
  const sendKit = useSendKit(shipmentId);
  const sheet = useDisclosure();
  return (
    <>
      <Button
        label="Mark kit sent"
        icon={Truck}
        onPress={sheet.open}
        requiresConnection
      />
      {sheet.isOpen && (
        <TrackingSheet
          title="Add tracking"
          message="Print the labels first. Once the kit is sent, they and the creator's address are hidden."
          submitLabel="Confirm kit sent"
          onSubmit={async request => {
            await sendKit.mutateAsync(request);
            showToast('Kit marked as sent');
          }}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function KitTrackingSection({
  shipment,
}: {
  shipment: StaffInboundShipment;
}) {
  const correctTracking = useCorrectKitTracking(shipment.id);
  const sheet = useDisclosure();
  return (
    <>
      <InboundTrackingSection
        title="Kit to the creator"
        tracking={shipment.kitTracking}
        onCorrect={shipment.canCorrectKitTracking ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <TrackingSheet
          title="Correct tracking"
          submitLabel="Save tracking"
          initialTracking={shipment.kitTracking}
          onSubmit={correctTracking.mutateAsync}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
