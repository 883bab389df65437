import {
  findKitSizeError,
  kitRequestFormSchema,
} from '../../../domain/forms/warehouseForms';
import { joinDetails } from '../../../domain/text';
import {
  describeVariantStock,
  filterKitProducts,
  getVariantName,
} from '../../../domain/warehouseStock';
import { Button, QueryView, Screen, Section } from '../../components/common';
import { FormScreen, submitForm, useSchemaForm } from '../../components/forms';
import { KitAddressSection } from '../../components/fulfillment/KitAddressSection';
import { NoPremiumProductsView } from '../../components/fulfillment/NoPremiumProductsView';
import { VariantQuantityField } from '../../components/fulfillment/VariantQuantityField';
import { WarehouseProductCard } from '../../components/fulfillment/WarehouseProductCard';
import { useRequestKit } from '../../hooks/inboundShipments';
import { useWarehouseStockWithVariant } from '../../hooks/warehouseStock';
import type { StackScreenProps } from '../../navigation/routeParams';

const TITLE = 'Request a kit';

/** The quantity field of `route.params.variantId` gets the focus, which scrolls it into view. */
export function KitRequestScreen({
  navigation,
  route,
}: StackScreenProps<'KitRequest'>) {
  const focusedVariantId = route.params?.variantId;
  const stockQuery = useWarehouseStockWithVariant(focusedVariantId);
  const requestKit = useRequestKit();
  const form = useSchemaForm(kitRequestFormSchema, { quantityByVariantId: {} });
  const products = filterKitProducts(
    stockQuery.data?.pages.flatMap(page => page.items) ?? [],
  );

  function handleSubmit() {
    return submitForm(form, async request => {
      const message = findKitSizeError(request);
      if (message) {
        form.setError('root', { message });
        return;
      }
      const shipment = await requestKit.mutateAsync(request);
      navigation.replace('InboundShipment', { inboundShipmentId: shipment.id });
    });
  }

  if (products.length === 0 && !stockQuery.hasNextPage) {
    return (
      <Screen title={TITLE}>
        <QueryView query={stockQuery}>
          {() => <NoPremiumProductsView />}
        </QueryView>
      </Screen>
    );
  }

  return (
    <FormScreen
      title={TITLE}
      control={form.control}
      footer={
        <Button
          label="Send me the kit"
          onPress={handleSubmit}
          requiresConnection
        />
      }
    >
      <KitAddressSection />
      <Section title="How many of each will you send us?">
        {products.map(product => (
          <WarehouseProductCard
            key={product.id}
            product={product}
            renderVariant={variant => (
              <VariantQuantityField
                control={form.control}
                variantId={variant.id}
                accessibilityLabel={`Quantity of ${joinDetails(product.title, variant.label)}`}
                title={getVariantName(variant.label)}
                subtitle={describeVariantStock(variant)}
                placeholder="0"
                autoFocus={variant.id === focusedVariantId}
              />
            )}
          />
        ))}
        {stockQuery.hasNextPage && (
          <Button
            label="Show more products"
            variant="link"
            onPress={stockQuery.fetchNextPage}
            requiresConnection
          />
        )}
      </Section>
    </FormScreen>
  );
}
