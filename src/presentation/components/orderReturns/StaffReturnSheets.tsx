import type { StaffOrderReturn, Tier } from '../../../data/api/generated/types';
import { returnRejectionFormSchema } from '../../../domain/forms/returnRejectionForm';
import {
  useForwardOrderReturn,
  useRefundOrderReturn,
  useRejectOrderReturn,
} from '../../hooks/orderReturns';
import { Button, ConfirmSheet } from '../common';
import { FormSheet, submitForm, TextField, useSchemaForm } from '../forms';
import { TrackingSheet } from '../orders/TrackingSheet';

const STEP_AFTER_REFUND_BY_TIER: Record<Tier, string> = {
  basic: 'Then you forward them to the creator.',
  premium:
    'They go back in warehouse stock, or to the creator if we no longer ship the product.',
};

interface StaffReturnSheetProps {
  orderReturn: StaffOrderReturn;
  onClose(): void;
}

export function RefundReturnSheet({
  orderReturn,
  onClose,
}: StaffReturnSheetProps) {
  const refundOrderReturn = useRefundOrderReturn(orderReturn.id);
  return (
    <ConfirmSheet
      title="Refund this return?"
      message={`Check that all the items have arrived, since a refund can't be undone. ${STEP_AFTER_REFUND_BY_TIER[orderReturn.tier]}`}
      confirmLabel="Yes, refund"
      variant="primary"
      onConfirm={refundOrderReturn.mutateAsync}
      onClose={onClose}
    />
  );
}

export function RejectReturnSheet({
  orderReturn,
  onClose,
}: StaffReturnSheetProps) {
  const rejectOrderReturn = useRejectOrderReturn(orderReturn.id);
  const form = useSchemaForm(returnRejectionFormSchema, { reason: '' });

  function handleSubmit() {
    return submitForm(form, async request => {
      await rejectOrderReturn.mutateAsync(request);
      onClose();
    });
  }

  return (
    <FormSheet
      title="Reject this return?"
      control={form.control}
      footer={
        <Button
          label="Reject return"
          variant="destructive"
          onPress={handleSubmit}
          requiresConnection
        />
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="We email this to the buyer, who gets no refund."
        multiline
      />
    </FormSheet>
  );
}

export function ForwardReturnSheet({
  orderReturn,
  onClose,
}: StaffReturnSheetProps) {
  const forwardOrderReturn = useForwardOrderReturn(orderReturn.id);
  return (
    <TrackingSheet
      title="Add tracking"
      message="We email the tracking number to the creator."
      submitLabel="Confirm forwarding"
      onSubmit={forwardOrderReturn.mutateAsync}
      onClose={onClose}
    />
  );
}
