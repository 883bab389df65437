import { StyleSheet } from 'react-native';

import type { OrderItemPreview } from '../../../data/api/generated/types';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../theme';
import { Card, QuantityStepper, Row, Typography, useToast } from '../common';
import { OrderItemRow } from '../orders/OrderItemRow';

interface ReturnItemCardProps {
  /** `item.quantity` is the most that can be returned. */
  item: OrderItemPreview;
  quantity: number;
  onChange(quantity: number): void;
}

export function ReturnItemCard({
  item,
  quantity,
  onChange,
}: ReturnItemCardProps) {
  const showToast = useToast();

  function handleChange(nextQuantity: number) {
    if (nextQuantity > item.quantity) {
      showToast(`You can return up to ${item.quantity}.`);
    } else {
      onChange(nextQuantity);
    }
  }

  return (
    <Card variant="rows">
      <OrderItemRow {...item} />
      <Row justify="space-between" gap="md" style={styles.quantityRow}>
        <Typography variant="labelStrong">Sending back</Typography>
        <QuantityStepper
          value={quantity}
          minimum={0}
          itemName={joinDetails(item.title, item.variantLabel)}
          onChange={handleChange}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  quantityRow: { paddingBottom: spacing.sm },
});
