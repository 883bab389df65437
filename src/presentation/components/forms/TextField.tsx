import { useEffect, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TextBox, type TextBoxProps } from '../common';
import { type ControlledFieldProps, Field } from './Field';
import {
  type FocusableInput,
  focusNextInput,
  useFocusGroupInputs,
} from './FocusGroup';

type TextFieldProps<Values extends FieldValues, Output> = ControlledFieldProps<
  Values,
  Output,
  string
> &
  Omit<TextBoxProps, 'value' | 'hasError' | 'inputRef' | 'onBlur'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...textBoxProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const groupInputs = useFocusGroupInputs();
  const [input, setInput] = useState<FocusableInput | null | undefined>(null);

  useEffect(() => {
    if (input) {
      groupInputs?.add(input);
      return () => void groupInputs?.delete(input);
    }
  }, [groupInputs, input]);

  const returnKeyProps: Partial<TextBoxProps> =
    groupInputs && input && !textBoxProps.multiline
      ? {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => void focusNextInput(groupInputs, input),
        }
      : {};

  return (
    <Field
      focusRef={ref}
      label={label}
      hint={hint}
      errorMessage={error?.message}
    >
      <TextBox
        {...returnKeyProps}
        {...textBoxProps}
        label={label}
        inputRef={setInput}
        value={value}
        hasError={error !== undefined}
        onBlur={onBlur}
        onChangeText={text => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </Field>
  );
}
