import type {
  CreatorInboundShipment,
  StaffInboundSummary,
} from '../../../data/api/generated/types';
import { formatElapsedTime } from '../../../domain/dates';
import { joinDetails, pluralizeCount } from '../../../domain/text';
import type { BadgeProps } from '../common';
import { OrderSummaryCard } from '../orders/OrderSummaryCard';

interface InboundSummaryCardProps {
  title: string;
  shipment: CreatorInboundShipment | StaffInboundSummary;
  badge: BadgeProps;
  onPress(): void;
}

export function InboundSummaryCard({
  shipment: { contents, updatedAt },
  ...cardProps
}: InboundSummaryCardProps) {
  return (
    <OrderSummaryCard
      {...cardProps}
      items={contents.lines.map(line => ({
        ...line,
        id: line.variantId,
        imageUrl: line.thumbnailUrl ?? '',
      }))}
      caption={joinDetails(
        pluralizeCount(contents.quantity, 'unit'),
        formatElapsedTime(updatedAt),
      )}
    />
  );
}
