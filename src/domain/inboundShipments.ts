import type {
  CountedKitLine,
  InboundLine,
  InboundShipmentStatus,
} from '../data/api/generated/types';
import { type PdfDocument, POSTAGE_NOTICE } from './orderDocuments';
import type { StatusBadge } from './orderStatus';
import type { ProductGroup } from './warehouseStock';

interface ShipmentState {
  status: InboundShipmentStatus;
  contents: { hasDifference: boolean };
}

interface ShipmentReference {
  id: string;
  number: number;
}

type LineGroup = ProductGroup<InboundLine & { id: string }>;

// The warning tone marks the statuses in which that role acts next.
const BADGES_BY_ROLE: Record<
  'creator' | 'staff',
  Record<InboundShipmentStatus, StatusBadge>
> = {
  creator: {
    kit_requested: { label: 'Kit requested', tone: 'primary' },
    kit_sent: { label: 'To pack', tone: 'warning' },
    in_transit: { label: 'In transit', tone: 'primary' },
    received: { label: 'Received', tone: 'success' },
  },
  staff: {
    kit_requested: { label: 'To send', tone: 'warning' },
    kit_sent: { label: 'Kit sent', tone: 'primary' },
    in_transit: { label: 'To receive', tone: 'warning' },
    received: { label: 'Received', tone: 'success' },
  },
};

export function getInboundBadge(
  role: keyof typeof BADGES_BY_ROLE,
  { status, contents }: ShipmentState,
): StatusBadge {
  return contents.hasDifference
    ? { label: 'Count differs', tone: 'error' }
    : BADGES_BY_ROLE[role][status];
}

/** `difference` is the counted quantity minus the sent quantity. */
export function getDifferenceBadge(difference: number): StatusBadge {
  if (difference === 0) {
    return { label: 'Matches', tone: 'success' };
  }
  return difference < 0
    ? { label: `${-difference} missing`, tone: 'error' }
    : { label: `${difference} extra`, tone: 'warning' };
}

export function groupLinesByProduct(lines: InboundLine[]): LineGroup[] {
  const groupByProductId = new Map<string, LineGroup>();
  for (const line of lines) {
    const { productId: id, title, thumbnailUrl } = line;
    const group = groupByProductId.get(id) ?? {
      id,
      title,
      thumbnailUrl,
      variants: [],
    };
    group.variants.push({ ...line, id: line.variantId });
    groupByProductId.set(id, group);
  }
  return [...groupByProductId.values()];
}

/** Returns `lines` as they will be once `counts` is saved. */
export function applyCounts(
  lines: InboundLine[],
  counts: CountedKitLine[],
): InboundLine[] {
  return lines.map(line => {
    const count = counts.find(({ variantId }) => variantId === line.variantId);
    return count
      ? {
          ...line,
          ...count,
          difference: count.receivedQuantity - line.quantity,
        }
      : line;
  });
}

/** Returns "Kit #101", or "Kit" while `shipment` is loading. */
export function formatKitTitle(
  shipment: { number: number } | undefined,
): string {
  return shipment ? `Kit #${shipment.number}` : 'Kit';
}

export function getKitReturnLabelDocument({
  id,
  number,
}: ShipmentReference): PdfDocument {
  return {
    title: 'Return label',
    path: `/inbound/${id}/return-label`,
    fileName: `kit-${number}-return-label.pdf`,
    notice: POSTAGE_NOTICE,
  };
}

export function getKitLabelsDocument({
  id,
  number,
}: ShipmentReference): PdfDocument {
  return {
    title: 'Kit labels',
    path: `/staff/inbound/${id}/labels`,
    fileName: `kit-${number}-labels.pdf`,
    notice: POSTAGE_NOTICE,
  };
}
