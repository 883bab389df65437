import { useDispatch, useSelector } from 'react-redux';

import type { TrackingRequest } from '../../../data/api/generated/types';
import { trackingFormSchema } from '../../../domain/forms/trackingForm';
import { useCarriers } from '../../hooks/carriers';
import {
  selectLastCarrier,
  setLastCarrier,
} from '../../redux/preferencesSlice';
import { Button, QueryView } from '../common';
import {
  FormSheet,
  SelectField,
  submitForm,
  TextField,
  useSchemaForm,
} from '../forms';

interface TrackingSheetProps {
  title: string;
  message?: string;
  submitLabel: string;
  initialTracking?: TrackingRequest | null;
  /** The sheet closes when this succeeds. A failure is shown and keeps the values. */
  onSubmit(request: TrackingRequest): Promise<unknown>;
  onClose(): void;
}

export function TrackingSheet({
  title,
  message,
  submitLabel,
  initialTracking,
  onSubmit,
  onClose,
}: TrackingSheetProps) {
  const dispatch = useDispatch();
  const lastCarrier = useSelector(selectLastCarrier);
  const carriersQuery = useCarriers();
  const form = useSchemaForm(trackingFormSchema, {
    carrier: initialTracking?.carrier ?? lastCarrier,
    trackingNumber: initialTracking?.trackingNumber ?? '',
  });

  function handleSubmit() {
    return submitForm(form, async request => {
      await onSubmit(request);
      dispatch(setLastCarrier(request.carrier));
      onClose();
    });
  }

  return (
    <FormSheet
      title={title}
      message={message}
      control={form.control}
      footer={
        <Button label={submitLabel} onPress={handleSubmit} requiresConnection />
      }
      onClose={onClose}
    >
      <QueryView query={carriersQuery} skeletonHeights={[60]}>
        {({ items }) => (
          <SelectField
            control={form.control}
            name="carrier"
            label="Carrier"
            options={items.map(({ carrier, name }) => ({
              value: carrier,
              label: name,
            }))}
          />
        )}
      </QueryView>
      <TextField
        control={form.control}
        name="trackingNumber"
        label="Tracking number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
