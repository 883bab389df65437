import type { UseFormReturn } from 'react-hook-form';

import type {
  InboundLine,
  ReceiveInboundRequest,
} from '../../../data/api/generated/types';
import type { VariantQuantityValues } from '../../../domain/forms/warehouseForms';
import { groupLinesByProduct } from '../../../domain/inboundShipments';
import { joinDetails } from '../../../domain/text';
import { getVariantName } from '../../../domain/warehouseStock';
import { Button, Section } from '../common';
import { VariantQuantityField } from './VariantQuantityField';
import { WarehouseProductCard } from './WarehouseProductCard';

interface CountFieldsProps {
  form: UseFormReturn<VariantQuantityValues, unknown, ReceiveInboundRequest>;
  lines: InboundLine[];
}

export function CountFields({ form, lines }: CountFieldsProps) {
  function fillBlankCounts() {
    for (const { variantId, quantity } of lines) {
      const name = `quantityByVariantId.${variantId}` as const;
      if (form.getValues(name) === '') {
        form.setValue(name, String(quantity), {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    }
  }

  return (
    <Section
      title="How many arrived?"
      action={
        <Button
          label="Fill in as sent"
          variant="link"
          size="small"
          onPress={fillBlankCounts}
        />
      }
    >
      {groupLinesByProduct(lines).map(product => (
        <WarehouseProductCard
          key={product.id}
          product={product}
          renderVariant={line => (
            <VariantQuantityField
              control={form.control}
              variantId={line.variantId}
              accessibilityLabel={`Counted units of ${joinDetails(line.title, line.variantLabel)}`}
              title={getVariantName(line.variantLabel)}
              subtitle={`Sent ${line.quantity}`}
            />
          )}
        />
      ))}
    </Section>
  );
}
