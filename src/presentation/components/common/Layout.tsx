import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps) {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, fill && styles.fill, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
