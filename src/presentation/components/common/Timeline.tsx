import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

const MARKER_BY_STATUS = {
  done: { fill: 'primary', border: 'primary', icon: Check },
  failed: { fill: 'error', border: 'error', icon: X },
  upcoming: { fill: 'card', border: 'border', icon: null },
} as const;

export interface TimelineStep {
  title: string;
  detail?: string;
  status: keyof typeof MARKER_BY_STATUS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineRow
          key={step.title}
          step={step}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}

function TimelineRow({
  step: { title, detail = '', status },
  isLast,
}: {
  step: TimelineStep;
  isLast: boolean;
}) {
  const { colors } = useTheme();
  const { fill, border, icon } = MARKER_BY_STATUS[status];
  return (
    <Row
      accessible
      aria-label={`${title}, ${status}. ${detail}`}
      align="stretch"
      gap="md"
    >
      <Column align="center">
        <View
          style={[
            styles.marker,
            { backgroundColor: colors[fill], borderColor: colors[border] },
          ]}
        >
          {icon && <Icon icon={icon} color="onPrimary" size={13} />}
        </View>
        {!isLast && (
          <View
            style={[styles.connector, { backgroundColor: colors.border }]}
          />
        )}
      </Column>
      <Column fill style={!isLast && styles.spaced}>
        <Typography variant="bodyStrong">{title}</Typography>
        {detail ? (
          <Typography variant="caption" color="textSecondary">
            {detail}
          </Typography>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2 },
  marker: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
  spaced: { paddingBottom: spacing.lg },
});
