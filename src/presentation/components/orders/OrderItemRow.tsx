import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { OrderItemEdition } from '../../../data/api/generated/types';
import { formatEdition } from '../../../domain/orderItems';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../theme';
import { Column, Row, Thumbnail, Typography } from '../common';

// Multiplied by the font scale, so that `trailing` moves below large text.
const MIN_TEXT_WIDTH = 84;

interface OrderItemRowProps {
  title: string;
  variantLabel: string;
  imageUrl: string | null;
  quantity: number;
  /** Follows the quantity, such as "incl. VAT". */
  note?: string | null;
  personalizationText?: string | null;
  edition?: OrderItemEdition | null;
  /** An amount or a badge. */
  trailing?: ReactNode;
}

/** A row for a Card of the variant "rows". */
export function OrderItemRow({
  title,
  variantLabel,
  imageUrl,
  quantity,
  note,
  personalizationText,
  edition,
  trailing,
}: OrderItemRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="md">
        <Thumbnail url={imageUrl} />
        <Row fill wrap gap="sm">
          <Column
            style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
          >
            <Typography variant="bodyStrong">{title}</Typography>
            <Typography variant="caption" color="textSecondary">
              {joinDetails(variantLabel, `Quantity ${quantity}`, note)}
            </Typography>
            {edition && (
              <Typography variant="captionStrong" color="primaryText">
                {formatEdition(edition)}
              </Typography>
            )}
          </Column>
          {trailing}
        </Row>
      </Row>
      {personalizationText ? (
        <Column>
          <Typography variant="caption" color="textSecondary">
            Personalization
          </Typography>
          <Typography selectable>{personalizationText}</Typography>
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
