import { useState } from 'react';

import type { ReceiveInboundRequest } from '../../../data/api/generated/types';
import { inboundCountFormSchema } from '../../../domain/forms/warehouseForms';
import { applyCounts, formatKitTitle } from '../../../domain/inboundShipments';
import { joinDetails } from '../../../domain/text';
import {
  Button,
  Card,
  QueryView,
  Section,
  Thumbnail,
  useToast,
} from '../../components/common';
import { FormScreen, submitForm, useSchemaForm } from '../../components/forms';
import { CountConfirmationSheet } from '../../components/fulfillment/CountConfirmationSheet';
import { VariantQuantityField } from '../../components/fulfillment/VariantQuantityField';
import {
  useReceiveInboundShipment,
  useStaffInboundShipment,
} from '../../hooks/inboundShipments';
import type { StackScreenProps } from '../../navigation/routeParams';

export function StaffInboundCountScreen({
  navigation,
  route,
}: StackScreenProps<'StaffInboundCount'>) {
  const { inboundShipmentId } = route.params;
  const showToast = useToast();
  const shipmentQuery = useStaffInboundShipment(inboundShipmentId);
  const receiveShipment = useReceiveInboundShipment(inboundShipmentId);
  const form = useSchemaForm(inboundCountFormSchema, {
    quantityByVariantId: {},
  });
  const [unconfirmedCount, setUnconfirmedCount] =
    useState<ReceiveInboundRequest | null>(null);
  const lines = shipmentQuery.data?.contents.lines ?? [];

  function fillSentQuantities() {
    for (const { variantId, quantity } of lines) {
      form.setValue(`quantityByVariantId.${variantId}`, String(quantity), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function handleConfirm() {
    return submitForm(form, async request => {
      await receiveShipment.mutateAsync(request);
      showToast('Added to warehouse stock');
      navigation.goBack();
    });
  }

  return (
    <FormScreen
      title={formatKitTitle(shipmentQuery.data)}
      control={form.control}
      footer={
        <Button
          label="Review count"
          onPress={() =>
            submitForm(form, request => setUnconfirmedCount(request))
          }
          requiresConnection
        />
      }
    >
      <Section
        title="How many arrived?"
        action={
          <Button
            label="All as sent"
            variant="link"
            size="small"
            onPress={fillSentQuantities}
          />
        }
      >
        <QueryView query={shipmentQuery}>
          {() => (
            <Card variant="rows">
              {lines.map(line => {
                const itemName = joinDetails(line.title, line.variantLabel);
                return (
                  <VariantQuantityField
                    key={line.variantId}
                    control={form.control}
                    variantId={line.variantId}
                    accessibilityLabel={`Counted units of ${itemName}`}
                    title={itemName}
                    subtitle={`Sent ${line.quantity}`}
                    leading={<Thumbnail url={line.thumbnailUrl} size={48} />}
                  />
                );
              })}
            </Card>
          )}
        </QueryView>
      </Section>
      {unconfirmedCount && (
        <CountConfirmationSheet
          countedLines={applyCounts(lines, unconfirmedCount.lines)}
          onConfirm={handleConfirm}
          onClose={() => setUnconfirmedCount(null)}
        />
      )}
    </FormScreen>
  );
}
