import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { ProductFormValues } from '../../../domain/forms/productForm';
import { formatTariffCode } from '../../../domain/products';
import { joinDetails } from '../../../domain/text';
import { useTariffPresets } from '../../hooks/products';
import { Select, TextBox } from '../common';
import { Field } from '../forms';

const LABEL = 'Customs category';
const CUSTOM_OPTION = {
  value: 'custom',
  label: 'Other',
  description: 'Enter your own tariff code',
};

/** Offers the presets, and an input for any other tariff code. */
export function TariffCodeField() {
  const { control } = useFormContext<ProductFormValues>();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'tariffCode' });
  const presets = useTariffPresets().data?.items ?? [];
  // Keeps the input while its text is blank, or passes through a preset's code.
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const isPreset = presets.some(preset => preset.tariffCode === value);
  const isCustom = isCustomChosen || (value !== '' && !isPreset);
  const presetOptions = presets.map(({ label, tariffCode }) => ({
    value: tariffCode,
    label: joinDetails(label, formatTariffCode(tariffCode)),
  }));

  function handleSelect(selectedValue: string) {
    const isCustomSelected = selectedValue === CUSTOM_OPTION.value;
    setIsCustomChosen(isCustomSelected);
    if (!isCustomSelected) {
      onChange(selectedValue);
    }
  }

  return (
    <Field focusRef={ref} label={LABEL} errorMessage={error?.message}>
      <Select
        label={LABEL}
        options={[CUSTOM_OPTION, ...presetOptions]}
        value={isCustom ? CUSTOM_OPTION.value : value}
        hasError={error !== undefined && !isCustom}
        onSelect={handleSelect}
      />
      {isCustom && (
        <TextBox
          label="Tariff code"
          placeholder="Tariff code of 6 to 10 digits"
          keyboardType="number-pad"
          value={value}
          hasError={error !== undefined}
          onFocus={() => setIsCustomChosen(true)}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}
