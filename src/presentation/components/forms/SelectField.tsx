import { type FieldValues, useController } from 'react-hook-form';

import { type Option, Select } from '../common';
import { type ControlledFieldProps, Field } from './Field';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
  Value extends string,
> extends ControlledFieldProps<Values, Output, string | null> {
  options: readonly Option<Value>[];
  onSelect?(value: Value): void;
}

export function SelectField<
  Values extends FieldValues,
  Output,
  Value extends string,
>({
  control,
  name,
  label,
  hint,
  options,
  onSelect,
}: SelectFieldProps<Values, Output, Value>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field
      focusRef={ref}
      label={label}
      hint={hint}
      errorMessage={error?.message}
    >
      <Select<Value>
        label={label}
        options={options}

        value={value}
        hasError={error !== undefined}
        onSelect={selectedValue => {
          onChange(selectedValue);
          onSelect?.(selectedValue);
        }}
      />
    </Field>
  );
}
