import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Card, Column, Row, Section, Thumbnail, Typography } from '../common';

interface BreakdownEntry {
  id: string;
  title: string;
  detail?: string;
  /** Null shows a placeholder. If omitted, the row has no image. */
  thumbnailUrl?: string | null;
  value: number;
}

interface BreakdownSectionProps {
  title: string;
  emptyText: string;
  entries: BreakdownEntry[];
  formatValue(value: number): string;
}

/** A ranking in which a bar shows each value relative to the highest. */
export function BreakdownSection({
  title,
  emptyText,
  entries,
  formatValue,
}: BreakdownSectionProps) {
  const maxValue = Math.max(1, ...entries.map(entry => entry.value));
  if (entries.length === 0) {
    return <EmptySection title={title} text={emptyText} />;
  }
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {entries.map(entry => (
          <BreakdownRow
            key={entry.id}
            entry={entry}
            valueText={formatValue(entry.value)}
            barPercent={(100 * entry.value) / maxValue}
          />
        ))}
      </Card>
    </Section>
  );
}

export function EmptySection({ title, text }: { title: string; text: string }) {
  return (
    <Section title={title}>
      <Card variant="filled">
        <Typography variant="footnote" color="textSecondary">
          {text}
        </Typography>
      </Card>
    </Section>
  );
}

interface BreakdownRowProps {
  entry: BreakdownEntry;
  valueText: string;
  barPercent: number;
}

function BreakdownRow({
  entry: { title, detail, thumbnailUrl },
  valueText,
  barPercent,
}: BreakdownRowProps) {
  const { colors } = useTheme();
  return (
    <Row accessible gap="md">
      {thumbnailUrl !== undefined && <Thumbnail url={thumbnailUrl} size={48} />}
      <Column fill gap="xs">
        <Row align="flex-start" gap="sm">
          <Column fill>
            <Typography variant="labelStrong">{title}</Typography>
            {detail ? (
              <Typography variant="caption" color="textSecondary">
                {detail}
              </Typography>
            ) : null}
          </Column>
          <Typography variant="labelStrong">{valueText}</Typography>
        </Row>
        <View
          style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
        >
          <View
            style={[
              styles.bar,
              { backgroundColor: colors.primary, width: `${barPercent}%` },
            ]}
          />
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill, height: spacing.xs },
  card: { gap: spacing.lg },
});
