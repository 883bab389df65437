import { useFormContext, useWatch } from 'react-hook-form';

import type {
  Address,
  AddressField,
  AddressFormat,
  RegionField,
} from '../../../data/api/generated/types';
import { countryOptions } from '../../../domain/regions';
import { useAddressFormat } from '../../hooks/addresses';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

type AddressName = 'returnAddress' | 'shippingAddress';
type AddressValues = Record<AddressName, Address>;

/** Keeps the form usable until the country's format has loaded. */
const GENERIC_FORMAT: AddressFormat = {
  city: { label: 'City', isRequired: true },
  region: { label: 'State or region', isRequired: false, choices: [] },
  postalCode: {
    label: 'Postal code',
    isRequired: true,
    example: '',
    isNumeric: false,
  },
};

function formatFieldLabel({ label, isRequired }: AddressField): string {
  return isRequired ? label : `${label} (optional)`;
}

/** The fields that the chosen country uses, for the address at `name` in the enclosing FormProvider. */
export function AddressFields({ name }: { name: AddressName }) {
  const { control, setValue, clearErrors } = useFormContext<AddressValues>();
  const country = useWatch({ control, name: `${name}.country` });
  const { city, region, postalCode } =
    useAddressFormat(country).data ?? GENERIC_FORMAT;

  function handleCountrySelect(selectedCountry: string) {
    if (selectedCountry !== country) {
      setValue(`${name}.region`, '');
      clearErrors(name);
    }
  }

  return (
    <>
      <SelectField
        control={control}
        name={`${name}.country`}
        label="Country"
        options={countryOptions}
        onSelect={handleCountrySelect}
      />
      <TextField
        control={control}
        name={`${name}.name`}
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name={`${name}.line1`}
        label="Street and number"
        autoComplete="address-line1"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name={`${name}.line2`}
        label="Apartment or floor (optional)"
        autoComplete="address-line2"
        autoCorrect={false}
      />
      {city && (
        <TextField
          control={control}
          name={`${name}.city`}
          label={formatFieldLabel(city)}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      {region && <AddressRegionField name={name} region={region} />}
      {postalCode && (
        <TextField
          control={control}
          name={`${name}.postalCode`}
          label={formatFieldLabel(postalCode)}
          placeholder={postalCode.example && `e.g. ${postalCode.example}`}
          keyboardType={postalCode.isNumeric ? 'number-pad' : 'default'}
          autoComplete="postal-code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}

function AddressRegionField({
  name,
  region,
}: {
  name: AddressName;
  region: RegionField;
}) {
  const { control } = useFormContext<AddressValues>();
  const label = formatFieldLabel(region);
  const options = region.choices.map(choice => ({
    value: choice.code,
    label: choice.name,
  }));

  return options.length > 0 ? (
    <SelectField
      control={control}
      name={`${name}.region`}
      label={label}
      options={options}
    />
  ) : (
    <TextField
      control={control}
      name={`${name}.region`}
      label={label}
      autoComplete="postal-address-region"
      textContentType="addressState"
      autoCapitalize="words"
    />
  );
}
