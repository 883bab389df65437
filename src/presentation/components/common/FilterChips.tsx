import { ScrollView, StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of chips that spans the screen and includes its own margin. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={option.label}
          label={
            option.count ? `${option.label} ${option.count}` : option.label
          }
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function Chip({ label, isSelected, onPress }: ChipProps) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.border };
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, colorStyle]}
    >
      <Typography
        variant="labelStrong"
        color={isSelected ? 'onPrimary' : 'text'}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: radii.pill,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.xs,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
});
