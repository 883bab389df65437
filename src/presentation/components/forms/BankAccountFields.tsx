import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { TextField } from './TextField';

interface BankAccountFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  holderNamePath: FieldPathByValue<Values, string>;
  ibanPath: FieldPathByValue<Values, string>;
}

export function BankAccountFields<Values extends FieldValues, Output>({
  control,
  holderNamePath,
  ibanPath,
}: BankAccountFieldsProps<Values, Output>) {
  return (
    <>
      <TextField
        control={control}
        name={holderNamePath}
        label="Account holder"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name={ibanPath}
        label="IBAN"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
