import type {
  CreatorInboundShipment,
  InboundShipmentStatus,
} from '../../../data/api/generated/types';
import { getInboundBadge } from '../../../domain/inboundShipments';
import { Notice } from '../common';

const MESSAGE_BY_STATUS: Record<InboundShipmentStatus, string> = {
  kit_requested:
    "We're preparing your packaging and return label, and will email you when they're on their way.",
  kit_sent:
    'When your kit arrives, pack your items, attach the return label and buy postage. Then add the tracking number here.',
  in_transit:
    "We'll count your items when they arrive and email you the result.",
  received: 'Everything arrived and is now in your warehouse stock.',
};

const DIFFERENCE_MESSAGE =
  "Our count doesn't match what you listed. We added the counted units to your warehouse stock.";

/** Tells the creator what happens next. */
export function InboundStatusNotice({
  shipment,
}: {
  shipment: CreatorInboundShipment;
}) {
  const { label, tone } = getInboundBadge('creator', shipment);
  return (
    <Notice
      title={label}
      tone={tone}
      message={
        shipment.contents.hasDifference
          ? DIFFERENCE_MESSAGE
          : MESSAGE_BY_STATUS[shipment.status]
      }
    />
  );
}
