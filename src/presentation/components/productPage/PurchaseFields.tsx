import Hourglass from 'lucide-react-native/icons/hourglass';

import { getVariantPickerLabel } from '../../../domain/purchaseSelection';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  type PurchaseFormProps,
  usePurchaseSelection,
} from '../../hooks/usePurchaseSelection';
import { Column, Notice, PickerButton, QuantityStepper, Row } from '../common';
import { Field, TextField } from '../forms';
import { VariantSheet } from './VariantSheet';

export function PurchaseFields({ product, form }: PurchaseFormProps) {
  const { variant, quantity, limitMessage } = usePurchaseSelection({
    product,
    form,
  });
  const variantSheet = useDisclosure();
  const pickerLabel = getVariantPickerLabel(product.variants);
  const hasVariantLabels = product.variants.some(({ label }) => label !== '');
  const isSoldOut = variant?.availableQuantity === 0;

  return (
    <>
      {(hasVariantLabels || !isSoldOut) && (
        <Row align="flex-start" gap="sm">
          {hasVariantLabels && (
            <Column fill>
              <Field label={pickerLabel}>
                <PickerButton
                  label={pickerLabel}
                  valueText={variant?.label}
                  onPress={variantSheet.open}
                />
              </Field>
            </Column>
          )}
          {!isSoldOut && (
            <Column fill>
              <Field label="Quantity" errorMessage={limitMessage}>
                <QuantityStepper
                  value={quantity}
                  onChange={value => form.setValue('quantity', value)}
                />
              </Field>
            </Column>
          )}
        </Row>
      )}
      {variant?.hasPendingReservations && (
        <Notice
          tone="warning"
          icon={Hourglass}
          message="The last ones are reserved at checkout. If they aren't paid for, some may come back."
        />
      )}
      {!isSoldOut && product.personalizationPrompt !== null && (
        <TextField
          control={form.control}
          name="personalizationText"
          label={product.personalizationPrompt}
          hint="Optional. Personalized items can't be cancelled or returned."
          returnKeyType="done"
        />
      )}
      {variantSheet.isOpen && (
        <VariantSheet
          variants={product.variants}
          selectedVariantId={variant?.id ?? null}
          onSelect={variantId => form.setValue('variantId', variantId)}
          onClose={variantSheet.close}
        />
      )}
    </>
  );
}
