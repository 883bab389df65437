import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Icon, type Option, Row, Touchable, Typography } from '../common';
import { type ControlledFieldProps, Field } from './Field';

// Multiplied by the font scale, so that the cards wrap when their text is large.
const MIN_CARD_WIDTH = 88;

interface ChoiceFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output, string> {
  options: readonly Option<string>[];
  isLabelHidden?: boolean;
}

/** Two or three options side by side, as cards. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isLabelHidden,
}: ChoiceFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field
      focusRef={ref}
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorMessage={error?.message}
    >
      <Row role="radiogroup" aria-label={label} wrap align="stretch" gap="md">
        {options.map(option => (
          <ChoiceCard
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface ChoiceCardProps {
  option: Option<string>;
  isSelected: boolean;
  onPress(): void;
}

function ChoiceCard({ option, isSelected, onPress }: ChoiceCardProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const colorStyle = isSelected
    ? {
        backgroundColor: colors.primaryContainer,
        borderColor: colors.primaryText,
      }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={option.disabled}
      onPress={onPress}
      style={[
        styles.card,
        colorStyle,
        { flexBasis: MIN_CARD_WIDTH * fontScale },
      ]}
    >
      {option.icon && (
        <Icon
          icon={option.icon}
          color={isSelected ? 'primaryText' : 'textSecondary'}
        />
      )}
      <Typography variant="bodyStrong">{option.label}</Typography>
      {option.description ? (
        <Typography variant="caption" color="textSecondary">
          {option.description}
        </Typography>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
  },
});
