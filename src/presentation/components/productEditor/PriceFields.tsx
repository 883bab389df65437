import { useFormContext, useWatch } from 'react-hook-form';

import {
  parsePriceText,
  type ProductFormValues,
} from '../../../domain/forms/productForm';
import { formatPricePreview } from '../../../domain/products';
import { currencyOptions } from '../../../domain/regions';
import { usePricePreview } from '../../hooks/products';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { Column, Row, Typography } from '../common';
import { SelectField, TextField } from '../forms';

export function PriceFields() {
  const { control } = useFormContext<ProductFormValues>();
  return (
    <Column gap="xs">
      <Row align="flex-start" gap="sm">
        <Column fill>
          <TextField
            control={control}
            name="priceMinor"
            label="Price"
            keyboardType="decimal-pad"
          />
        </Column>
        <Column fill>
          <SelectField
            control={control}
            name="currency"
            label="Currency"
            options={currencyOptions}
          />
        </Column>
      </Row>
      <EarningsPreview />
    </Column>
  );
}

function EarningsPreview() {
  const { control } = useFormContext<ProductFormValues>();
  const [priceText, currency, tier] = useWatch({
    control,
    name: ['priceMinor', 'currency', 'tier'],
  });
  const price = parsePriceText(useDebouncedText(priceText), currency);
  const priceMinor = price.isValid ? price.amountMinor : 0;
  const { data: preview, isPaused } = usePricePreview({ priceMinor, currency });

  return (
    <Typography variant="caption" color="textSecondary">
      {preview && preview.fanPriceMinor > 0 && !isPaused
        ? formatPricePreview(preview, tier)
        : 'Your price before VAT. We add tax and shipping for each fan.'}
    </Typography>
  );
}
