import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  createBlankVariant,
  MAX_VARIANT_COUNT,
  type ProductFormValues,
} from '../../../domain/forms/productForm';
import { sizes } from '../../theme';
import { Button, Column, Notice, Row, Typography } from '../common';
import { Field, FieldArrayRow, TextField } from '../forms';
import { useIsBasicTier } from './useIsBasicTier';

const [FIRST_SIZE, ...OTHER_SIZES] = ['S', 'M', 'L', 'XL'] as const;

export function VariantFields() {
  const { control, setValue } = useFormContext<ProductFormValues>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'variants',
  });
  const hasOptions = fields.length > 1 || fields[0]?.label !== '';

  function addSizes() {
    setValue('variants.0.label', FIRST_SIZE);
    append(OTHER_SIZES.map(size => createBlankVariant(size)));
  }

  return (
    <Column gap="md">
      {fields.map(({ id, fulfillmentStock }, index) => (
        <FieldArrayRow
          key={id}
          removeLabel={`Remove option ${index + 1}`}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
          isRemoveDisabled={fulfillmentStock > 0}
        >
          {hasOptions && (
            <Column style={styles.labelColumn}>
              <TextField
                control={control}
                name={`variants.${index}.label`}
                label={`Option ${index + 1}`}
                placeholder="Size or color"
              />
            </Column>
          )}
          <Column style={styles.stockColumn}>
            <StockField index={index} fulfillmentStock={fulfillmentStock} />
          </Column>
        </FieldArrayRow>
      ))}
      <Row wrap gap="sm">
        {!hasOptions && (
          <Button
            label="Sizes S to XL"
            accessibilityLabel="Add sizes S to XL"
            icon={Plus}
            variant="tonal"
            size="small"
            onPress={addSizes}
          />
        )}
        <Button
          label="Add an option"
          icon={Plus}
          variant="tonal"
          size="small"
          disabled={fields.length >= MAX_VARIANT_COUNT}
          onPress={() => append(createBlankVariant())}
        />
      </Row>
    </Column>
  );
}

/** Shows the server's error for the list as a whole, such as a refused removal. */
export function VariantListError() {
  const { errors } = useFormState<ProductFormValues>({ name: 'variants' });
  const message = errors.variants?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}

function StockField({
  index,
  fulfillmentStock,
}: {
  index: number;
  fulfillmentStock: number;
}) {
  const { control } = useFormContext<ProductFormValues>();
  return useIsBasicTier() ? (
    <TextField
      control={control}
      name={`variants.${index}.stock`}
      label="Stock"
      keyboardType="number-pad"
      selectTextOnFocus
    />
  ) : (
    <Field label="In warehouse">
      <Row style={styles.warehouseStock}>
        <Typography variant="bodyStrong">{fulfillmentStock}</Typography>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  labelColumn: { flex: 3 },
  stockColumn: { flex: 2 },
  warehouseStock: { minHeight: sizes.input },
});
