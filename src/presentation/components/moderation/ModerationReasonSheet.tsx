import type { ModerationRequest } from '../../../data/api/generated/types';
import { moderationFormSchema } from '../../../domain/forms/abuseReportForms';
import { Button, Sheet, Typography } from '../common';
import { FormError, submitForm, TextField, useSchemaForm } from '../forms';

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

  return (
    <Sheet title={title} onClose={onClose}>
      <Typography color="textSecondary">{message}</Typography>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="We email this to the creator. Don't say who reported it."
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <FormError control={form.control} />
      <Button
        label={submitLabel}
        variant="destructive"
        requiresConnection
        onPress={() =>
          submitForm(form, request => onSubmit(request).then(onClose))
        }
      />
    </Sheet>
  );
}
