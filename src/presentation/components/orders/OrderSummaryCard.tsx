import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet } from 'react-native';

import type {
  OrderItemPreview,
  Tracking,
} from '../../../data/api/generated/types';
import { summarizeItems } from '../../../domain/orderItems';
import { joinDetails } from '../../../domain/text';
import { sizes, spacing } from '../../theme';
import {
  Badge,
  type BadgeProps,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Thumbnail,
  Typography,
} from '../common';

interface OrderSummaryCardProps {
  title: string;
  amount?: string;
  items: OrderItemPreview[];
  caption: string;
  badge: BadgeProps;
  tracking?: Tracking | null;
  onPress(): void;
}

/** An order or a return in a list. */
export function OrderSummaryCard({
  title,
  amount,
  items,
  caption,
  badge,
  tracking,
  onPress,
}: OrderSummaryCardProps) {
  const itemSummary = summarizeItems(items);
  const trackingText =
    tracking && joinDetails(tracking.carrierName, tracking.trackingNumber);
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={joinDetails(
        title,
        badge.label,
        itemSummary,
        amount,
        caption,
        trackingText,
      )}
      style={styles.card}
    >
      <Row gap="md">
        <Thumbnail url={items[0]?.imageUrl} size={64} />
        <Column fill>
          <Row gap="sm">
            <Column fill>
              <Typography variant="bodyStrong" numberOfLines={1}>
                {title}
              </Typography>
            </Column>
            {amount ? (
              <Typography variant="bodyStrong">{amount}</Typography>
            ) : null}
          </Row>
          <Typography numberOfLines={2}>{itemSummary}</Typography>
          <Row wrap justify="space-between" gap="xs">
            <Typography variant="caption" color="textSecondary">
              {caption}
            </Typography>
            <Badge {...badge} />
          </Row>
        </Column>
      </Row>
      {trackingText ? (
        <>
          <Divider />
          <Row gap="sm">
            <Icon icon={Truck} color="textSecondary" size={sizes.smallIcon} />
            <Typography variant="footnote" color="textSecondary">
              {trackingText}
            </Typography>
          </Row>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
