/** The parts that the creator's and the staff's shipment screens share. */
import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';

import type {
  InboundContents,
  InboundLine,
  InboundShipmentStatus,
  InboundTimelineStep,
  Tracking,
} from '../../../data/api/generated/types';
import { formatDateTime } from '../../../domain/dates';
import {
  getDifferenceBadge,
  groupLinesByProduct,
} from '../../../domain/inboundShipments';
import type { PdfDocument } from '../../../domain/orderDocuments';
import { joinDetails, pluralizeCount } from '../../../domain/text';
import { getVariantName } from '../../../domain/warehouseStock';
import {
  Badge,
  Card,
  IconCircle,
  ListRow,
  MenuRow,
  Section,
  Timeline,
  Typography,
} from '../common';
import { TrackingCard } from '../orders/TrackingCard';
import { WarehouseProductCard } from './WarehouseProductCard';

const STEP_TITLE_BY_STATUS: Record<InboundShipmentStatus, string> = {
  kit_requested: 'Kit requested',
  kit_sent: 'Kit sent',
  in_transit: 'Items posted',
  received: 'Received and counted',
};

export function InboundTimelineCard({
  steps,
}: {
  steps: InboundTimelineStep[];
}) {
  return (
    <Card>
      <Timeline
        steps={steps.map(({ status, reachedAt }) => ({
          title: STEP_TITLE_BY_STATUS[status],
          detail: reachedAt ? formatDateTime(reachedAt) : undefined,
          status: reachedAt ? 'done' : 'upcoming',
        }))}
      />
    </Card>
  );
}

export function InboundContentsSection({
  contents,
}: {
  contents: InboundContents;
}) {
  const { lines, quantity, receivedQuantity } = contents;
  const total =
    receivedQuantity === null
      ? pluralizeCount(quantity, 'unit')
      : `${receivedQuantity} of ${quantity} counted`;
  return (
    <Section
      title="Items"
      action={
        <Typography variant="caption" color="textSecondary">
          {total}
        </Typography>
      }
    >
      <InboundLineCards lines={lines} />
    </Section>
  );
}

export function InboundLineCards({ lines }: { lines: InboundLine[] }) {
  return groupLinesByProduct(lines).map(product => (
    <WarehouseProductCard
      key={product.id}
      product={product}
      renderVariant={line => <InboundLineRow line={line} />}
    />
  ));
}

function InboundLineRow({ line }: { line: InboundLine }) {
  const { variantLabel, quantity, receivedQuantity, difference } = line;
  return (
    <ListRow
      title={getVariantName(variantLabel)}
      subtitle={
        receivedQuantity === null
          ? null
          : joinDetails(`Sent ${quantity}`, `Counted ${receivedQuantity}`)
      }
      trailing={
        difference === null ? (
          <Typography>{pluralizeCount(quantity, 'unit')}</Typography>
        ) : (
          <Badge {...getDifferenceBadge(difference)} />
        )
      }
    />
  );
}

interface InboundTrackingSectionProps {
  title: string;
  tracking: Tracking | null;
  onCorrect?(): void;
}

export function InboundTrackingSection({
  title,
  tracking,
  onCorrect,
}: InboundTrackingSectionProps) {
  return (
    tracking && (
      <Section title={title}>
        <TrackingCard tracking={tracking} onCorrect={onCorrect} />
      </Section>
    )
  );
}

export function KitDocumentCard({
  document,
  description,
}: {
  document: PdfDocument;
  description: string;
}) {
  const navigation = useNavigation();
  return (
    <Card variant="rows">
      <MenuRow
        title={document.title}
        subtitle={description}
        leading={<IconCircle icon={Printer} />}
        onPress={() => navigation.navigate('DocumentViewer', document)}
        requiresConnection
      />
    </Card>
  );
}
