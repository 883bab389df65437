import type { FormattedAddress } from '../../../data/api/generated/types';
import { Card, Column, Row, Section, Typography } from '../common';
import { CopyButton } from './CopyButton';

interface AddressSectionProps {
  title: string;
  address: FormattedAddress;
  /** Adds a copy button, for which it names the address. */
  copySubject?: string;
  hint?: string;
}

export function AddressSection({
  title,
  address,
  copySubject,
  hint,
}: AddressSectionProps) {
  const text = address.lines.join('\n');
  return (
    <Section title={title}>
      <Card>
        <Row gap="sm">
          <Column fill>
            <Typography selectable aria-label={`${title}: ${text}`}>
              {text}
            </Typography>
          </Column>
          {copySubject ? (
            <CopyButton subject={copySubject} text={text} />
          ) : null}
        </Row>
      </Card>
      {hint ? (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </Section>
  );
}
