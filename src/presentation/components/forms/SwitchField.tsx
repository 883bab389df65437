import { type FieldValues, useController } from 'react-hook-form';
import { Switch } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow } from '../common';
import { type ControlledFieldProps, Field } from './Field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onToggle,
}: ControlledFieldProps<Values, Output, boolean> & { onToggle?(): void }) {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field focusRef={ref} errorMessage={error?.message}>
      <ListRow
        title={label}
        subtitle={hint}
        trailing={
          <Switch
            // The native Switch ignores aria-label.
            accessibilityLabel={label}
            value={value}
            onValueChange={isOn => {
              onChange(isOn);
              onToggle?.();
            }}
            thumbColor={colors.onGradient}
            trackColor={{ false: colors.textSecondary, true: colors.primary }}
          />
        }
      />
    </Field>
  );
}
