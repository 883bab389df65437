import { useFormContext } from 'react-hook-form';

import type { ProductFormValues } from '../../../domain/forms/productForm';
import { countryOptions } from '../../../domain/regions';
import { SelectField, SwitchField, TextField } from '../forms';
import { TariffCodeField } from './TariffCodeField';

export function ShippingFields() {
  const { control, clearErrors } = useFormContext<ProductFormValues>();
  return (
    <>
      <TariffCodeField />
      <SelectField
        control={control}
        name="originCountry"
        label="Made in"
        options={countryOptions}
      />
      <SwitchField
        control={control}
        name="isSoldInternationally"
        label="Sell internationally"
        hint="Turn off to sell only where parcels pass no customs. You can then skip the two fields above."
        onToggle={() => clearErrors(['tariffCode', 'originCountry'])}
      />
      <TextField
        control={control}
        name="weightGrams"
        label="Weight in grams"
        hint="One item with its packaging. It sets the shipping price."
        keyboardType="number-pad"
      />
    </>
  );
}
