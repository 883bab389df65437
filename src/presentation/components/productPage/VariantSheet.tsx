import type { PublicVariant } from '../../../data/api/generated/types';
import {
  getStockWarning,
  getVariantPickerLabel,
} from '../../../domain/purchaseSelection';
import { joinDetails } from '../../../domain/text';
import { OptionSheet } from '../common';

interface VariantSheetProps {
  variants: PublicVariant[];
  selectedVariantId: string | null;
  onSelect(variantId: string): void;
  onClose(): void;
}

/** A sold-out variant can be chosen too, so that the fan can ask for a restock alert. */
export function VariantSheet({
  variants,
  selectedVariantId,
  onSelect,
  onClose,
}: VariantSheetProps) {
  return (
    <OptionSheet
      title={getVariantPickerLabel(variants)}
      options={variants.map(variant => ({
        value: variant.id,
        label: variant.label,
        description: joinDetails(
          getStockWarning([variant]),
          variant.hasPendingReservations && 'Some may come back',
        ),
      }))}
      value={selectedVariantId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
