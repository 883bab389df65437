import type { ModerationRequest } from '../../../data/api/generated/types';
import { moderationFormSchema } from '../../../domain/forms/abuseReportForms';
import { Button } from '../common';
import { FormSheet, submitForm, TextField, useSchemaForm } from '../forms';

interface ModerationReasonSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  onSubmit(request: ModerationRequest): Promise<void>;
  onClose(): void;
}

export function ModerationReasonSheet({
  title,
  message,
  submitLabel,
  onSubmit,
  onClose,
}: ModerationReasonSheetProps) {
  const form = useSchemaForm(moderationFormSchema, { reason: '' });

  function handleSubmit() {
    return submitForm(form, async request => {
      await onSubmit(request);
      onClose();
    });
  }

  return (
    <FormSheet
      title={title}
      message={message}
      control={form.control}
      footer={
        <Button
          label={submitLabel}
          variant="destructive"
          requiresConnection
          onPress={handleSubmit}
        />
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="We email this to the creator. Don't say who reported it."
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </FormSheet>
  );
}
