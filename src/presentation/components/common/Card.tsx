import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface CardProps {
  /** "rows" has less padding, for ListRow children, which have their own. */
  variant?: 'outlined' | 'filled' | 'rows';
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'outlined',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    variant === 'rows' && styles.rows,
    variant === 'filled'
      ? { backgroundColor: colors.surface, borderColor: colors.surface }
      : { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  return onPress ? (
    <Touchable
      onPress={onPress}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm">
        <Typography variant="labelStrong" role="heading">
          {title}
        </Typography>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
  rows: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
