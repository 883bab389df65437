import Copy from 'lucide-react-native/icons/copy';

import type {
  DiscountCodeStatus,
  DiscountCodeWithRevenue,
} from '../../../data/api/generated/types';
import { formatDateTime } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import { useCopyText } from '../../hooks/useCopyText';
import {
  Badge,
  type BadgeProps,
  Button,
  Card,
  Column,
  Row,
  Typography,
} from '../common';

const BADGE_BY_STATUS: Record<DiscountCodeStatus, BadgeProps> = {
  active: { label: 'Active', tone: 'success' },
  exhausted: { label: 'Used up', tone: 'warning' },
  expired: { label: 'Ended', tone: 'neutral' },
};

interface DiscountCodeCardProps {
  discountCode: DiscountCodeWithRevenue;
  onEnd(): void;
}

export function DiscountCodeCard({
  discountCode,
  onEnd,
}: DiscountCodeCardProps) {
  const { code, percent, status, expiresAt, useCount, maxUseCount } =
    discountCode;
  const copyText = useCopyText();

  function copyCode() {
    copyText(code, 'Code copied');
  }

  return (
    <Card>
      <Row align="flex-start" gap="sm">
        <Column fill>
          <Typography variant="heading">{code}</Typography>
          <Typography variant="footnote" color="textSecondary">
            {joinDetails(
              `${percent}% off`,
              expiresAt && `until ${formatDateTime(expiresAt)}`,
            )}
          </Typography>
        </Column>
        <Badge {...BADGE_BY_STATUS[status]} />
      </Row>
      <Row align="flex-start" gap="sm">
        <Figure
          label="Uses"
          text={maxUseCount ? `${useCount} of ${maxUseCount}` : `${useCount}`}
        />
        <Figure
          label="Revenue"
          text={formatMoney(discountCode.revenueMinor, discountCode.currency)}
        />
      </Row>
      {discountCode.canEnd && (
        <Row gap="sm">
          <Button
            label="Copy"
            accessibilityLabel={`Copy ${code}`}
            icon={Copy}
            variant="tonal"
            size="small"
            fill
            onPress={copyCode}
          />
          <Button
            label="End"
            accessibilityLabel={`End ${code}`}
            variant="destructive"
            size="small"
            fill
            requiresConnection
            onPress={onEnd}
          />
        </Row>
      )}
    </Card>
  );
}

function Figure({ label, text }: { label: string; text: string }) {
  return (
    <Column fill accessible>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography variant="bodyStrong">{text}</Typography>
    </Column>
  );
}
