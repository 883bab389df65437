/** The staff's controls for the parcel that takes a kit to its creator. */
import type { StaffInboundShipment } from '../../../data/api/generated/types';
import {
  useCorrectKitTracking,
  useSendKit,
} from '../../hooks/inboundShipments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useToast } from '../common';
import { TrackingSheet } from '../orders/TrackingSheet';
import { InboundTrackingSection } from './InboundSections';

export function SendKitSheet({
  shipmentId,
  onClose,
}: {
  shipmentId: string;
  onClose(): void;
}) {
  const showToast = useToast();
  const sendKit = useSendKit(shipmentId);
  return (
    <TrackingSheet
      title="Add tracking"
      message="Print the labels first. Once the kit is sent, they and the creator's address are hidden."
      submitLabel="Confirm kit sent"
      onSubmit={async request => {
        await sendKit.mutateAsync(request);
        showToast('Kit marked as sent');
      }}
      onClose={onClose}
    />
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
