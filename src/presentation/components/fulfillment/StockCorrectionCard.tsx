import PackageMinus from 'lucide-react-native/icons/package-minus';

import type { StockCorrectionSummary } from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import { LABEL_BY_CORRECTION_REASON } from '../../../domain/warehouseStock';
import { Card, Column, IconCircle, Row, Typography } from '../common';

export function StockCorrectionCard({
  correction,
}: {
  correction: StockCorrectionSummary;
}) {
  const { title, variantLabel, quantity, reason, note, createdAt } = correction;
  return (
    <Card>
      <Row accessible gap="md" align="flex-start">
        <IconCircle icon={PackageMinus} tone="warning" />
        <Column fill gap="xs">
          <Typography variant="bodyStrong">
            {joinDetails(title, variantLabel)}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {joinDetails(
              `${quantity} removed`,
              LABEL_BY_CORRECTION_REASON[reason],
              formatShortDate(createdAt),
            )}
          </Typography>
          {note ? <Typography variant="footnote">{note}</Typography> : null}
        </Column>
      </Row>
    </Card>
  );
}
