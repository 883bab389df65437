import type { WarehouseVariant } from '../../../data/api/generated/types';
import {
  correctionReasonSchema,
  stockCorrectionFormSchema,
} from '../../../domain/forms/warehouseForms';
import { joinDetails, pluralizeCount } from '../../../domain/text';
import {
  describeVariantStock,
  LABEL_BY_CORRECTION_REASON,
} from '../../../domain/warehouseStock';
import {
  useCorrectWarehouseStock,
  useVariantStockCorrections,
} from '../../hooks/warehouseStock';
import { Button, Column, Row, Section, useToast } from '../common';
import {
  FormSheet,
  SelectField,
  submitForm,
  TextField,
  useSchemaForm,
} from '../forms';
import { StockCorrectionCard } from './StockCorrectionCard';

const REASON_OPTIONS = correctionReasonSchema.options.map(reason => ({
  value: reason,
  label: LABEL_BY_CORRECTION_REASON[reason],
}));

export interface CorrectionTarget {
  productTitle: string;
  variant: WarehouseVariant;
}

export function StockCorrectionSheet({
  productTitle,
  variant,
  onClose,
}: CorrectionTarget & { onClose(): void }) {
  const showToast = useToast();
  const correctStock = useCorrectWarehouseStock(variant.id);
  const form = useSchemaForm(stockCorrectionFormSchema, {
    quantity: '',
    reason: null,
    note: '',
  });
  const { control } = form;

  function handleSubmit() {
    return submitForm(form, async request => {
      await correctStock.mutateAsync(request);
      showToast(
        `${pluralizeCount(request.quantity, 'unit')} removed from stock`,
      );
      onClose();
    });
  }

  return (
    <FormSheet
      title="Remove from stock?"
      message={joinDetails(
        productTitle,
        variant.label,
        describeVariantStock(variant),
      )}
      control={control}
      footer={
        <>
          <Button
            label="Remove units"
            variant="destructive"
            onPress={handleSubmit}
            requiresConnection
          />
          <CorrectionHistory variantId={variant.id} />
        </>
      }
      onClose={onClose}
    >
      <Row align="flex-start" gap="md">
        <Column fill>
          <TextField
            control={control}
            name="quantity"
            label="Units to remove"
            keyboardType="number-pad"
            returnKeyType="done"
          />
        </Column>
        <Column fill>
          <SelectField
            control={control}
            name="reason"
            label="Reason"
            options={REASON_OPTIONS}
          />
        </Column>
      </Row>
      <TextField
        control={control}
        name="note"
        label="Note"
        hint="The creator sees the reason and the note. This can't be undone."
        returnKeyType="done"
      />
    </FormSheet>
  );
}

/** Shows staff whether a colleague has already recorded the same loss. */
function CorrectionHistory({ variantId }: { variantId: string }) {
  const query = useVariantStockCorrections(variantId);
  const corrections = query.data?.pages.flatMap(page => page.items) ?? [];
  if (corrections.length === 0) {
    return null;
  }
  return (
    <Section title="Earlier corrections">
      {corrections.map(correction => (
        <StockCorrectionCard key={correction.id} correction={correction} />
      ))}
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="link"
          onPress={query.fetchNextPage}
          requiresConnection
        />
      )}
    </Section>
  );
}
