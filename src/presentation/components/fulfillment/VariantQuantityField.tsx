import { type Control, useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { VariantQuantityValues } from '../../../domain/forms/warehouseForms';
import { spacing } from '../../theme';
import { ListRow, TextBox } from '../common';
import { Field } from '../forms';

// Fits five digits at a font scale of 1.
const DIGITS_WIDTH = 48;

interface VariantQuantityFieldProps<Output> {
  control: Control<VariantQuantityValues, unknown, Output>;
  variantId: string;
  accessibilityLabel: string;
  title: string;
  subtitle: string;
  placeholder?: string;
  autoFocus?: boolean;
}

/** A row that ends in a number input, for a Card of the variant "rows". */
export function VariantQuantityField<Output>({
  control,
  variantId,
  accessibilityLabel,
  placeholder,
  autoFocus,
  ...rowProps
}: VariantQuantityFieldProps<Output>) {
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: `quantityByVariantId.${variantId}`,
    defaultValue: '',
    // Drops the quantity of a variant that is archived while the form is open.
    shouldUnregister: true,
  });

  const input = (
    <View style={{ width: DIGITS_WIDTH * fontScale + 2 * spacing.lg }}>
      <TextBox
        label={accessibilityLabel}
        placeholder={placeholder}
        autoFocus={autoFocus}
        value={value}
        hasError={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
    </View>
  );

  return (
    <View style={error && styles.invalid}>
      <Field focusRef={ref} errorMessage={error?.message}>
        <ListRow {...rowProps} trailing={input} />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  invalid: { paddingBottom: spacing.sm },
});
