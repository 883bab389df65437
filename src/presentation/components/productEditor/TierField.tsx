import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useFormContext, useWatch } from 'react-hook-form';

import type { ProductFormValues } from '../../../domain/forms/productForm';
import { type EditableProduct, TIER_LABELS } from '../../../domain/products';
import { usePricePreview } from '../../hooks/products';
import { Button, Column, Notice } from '../common';
import { ChoiceField } from '../forms';

const TIERS = [
  { value: 'basic', summary: 'You ship.' },
  { value: 'premium', summary: 'We ship.' },
] as const;

const NOTICE_BY_TIER = {
  basic: {
    icon: MapPin,
    tone: 'neutral',
    message:
      'Parcels name Fanfold as the sender, but tracking shows fans the town where you post them.',
  },
  premium: {
    icon: Warehouse,
    tone: 'primary',
    message:
      'Request a kit under Fulfillment and we send you packaging and a return label. Pack your items and post them to us. We store them and ship every order, so your location stays private.',
  },
} as const;

function appendFee(summary: string, feePercent: number | undefined): string {
  if (feePercent === undefined) {
    return summary;
  }
  return `${summary} ${feePercent === 0 ? 'No' : `${feePercent}%`} fee.`;
}

export function TierField({
  product,
}: {
  product: EditableProduct | undefined;
}) {
  const navigation = useNavigation();
  const { control } = useFormContext<ProductFormValues>();
  const [tier, currency] = useWatch({ control, name: ['tier', 'currency'] });
  // The fee percentages are the same for every price.
  const preview = usePricePreview({ priceMinor: 0, currency }).data;
  const isLocked = product?.canChangeTier === false;
  // A kit can hold only products that are already saved as Premium.
  const canRequestKit = product?.tier === 'premium' && tier === 'premium';
  const options = TIERS.map(({ value, summary }) => ({
    value,
    label: TIER_LABELS[value],
    description: appendFee(summary, preview?.[value].feePercent),
    disabled: isLocked && value !== tier,
  }));

  return (
    <Column gap="sm">
      <ChoiceField
        control={control}
        name="tier"
        label="Who ships it?"
        options={options}
        hint={
          isLocked
            ? "This can't change while there are open orders, or stock in or on its way to our warehouse."
            : undefined
        }
      />
      <Notice
        {...NOTICE_BY_TIER[tier]}
        action={
          canRequestKit && (
            <Button
              label="Request a kit"
              variant="link"
              size="small"
              requiresConnection
              onPress={() => navigation.navigate('KitRequest')}
            />
          )
        }
      />
    </Column>
  );
}
