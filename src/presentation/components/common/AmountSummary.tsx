import type { Currency } from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { Card } from './Card';
import { Column, Divider, Row } from './Layout';
import { Typography } from './Typography';

interface AmountLine {
  label: string;
  amountMinor: number;
}

interface AmountSummaryProps {
  lines: AmountLine[];
  total: AmountLine;
  currency: Currency;
}

export function AmountSummary({ lines, total, currency }: AmountSummaryProps) {
  return (
    <Card variant="filled">
      <Column gap="xs">
        {lines.map(line => (
          <AmountRow key={line.label} line={line} currency={currency} />
        ))}
      </Column>
      <Divider />
      <AmountRow line={total} currency={currency} isTotal />
    </Card>
  );
}

function AmountRow({
  line,
  currency,
  isTotal = false,
}: {
  line: AmountLine;
  currency: Currency;
  isTotal?: boolean;
}) {
  const amount = formatMoney(line.amountMinor, currency);
  const variant = isTotal ? 'heading' : 'body';
  return (
    <Row accessible aria-label={`${line.label}: ${amount}`} gap="md">
      <Column fill>
        <Typography
          variant={variant}
          color={isTotal ? 'text' : 'textSecondary'}
        >
          {line.label}
        </Typography>
      </Column>
      <Typography variant={variant}>{amount}</Typography>
    </Row>
  );
}
