import { useState } from 'react';

import type { ReceiveInboundRequest } from '../../../data/api/generated/types';
import { inboundCountFormSchema } from '../../../domain/forms/warehouseForms';
import { applyCounts, formatKitTitle } from '../../../domain/inboundShipments';
import { Button, QueryView, useToast } from '../../components/common';
import { FormScreen, submitForm, useSchemaForm } from '../../components/forms';
import { CountConfirmationSheet } from '../../components/fulfillment/CountConfirmationSheet';
import { CountFields } from '../../components/fulfillment/CountFields';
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
  const [unconfirmedRequest, setUnconfirmedRequest] =
    useState<ReceiveInboundRequest | null>(null);
  const lines = shipmentQuery.data?.contents.lines ?? [];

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
            submitForm(form, request => setUnconfirmedRequest(request))
          }
          requiresConnection
        />
      }
    >
      <QueryView query={shipmentQuery}>
        {() => <CountFields form={form} lines={lines} />}
      </QueryView>
      {unconfirmedRequest && (
        <CountConfirmationSheet
          countedLines={applyCounts(lines, unconfirmedRequest.lines)}
          onConfirm={handleConfirm}
          onClose={() => setUnconfirmedRequest(null)}
        />
      )}
    </FormScreen>
  );
}
