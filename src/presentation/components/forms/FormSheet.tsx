import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { useDisclosure } from '../../hooks/useDisclosure';
import { Sheet, Typography } from '../common';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { FormError } from './FormError';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  message?: string;
  control: Control<Values, unknown, Output>;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A sheet of fields that shows submit errors above its footer and asks before discarding edits. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  message,
  control,
  footer,
  onClose,
  children,
}: FormSheetProps<Values, Output>) {
  const { isDirty } = useFormState({ control });
  const discardSheet = useDisclosure();

  // A swipe has already closed the sheet, so the question replaces it. `control` keeps the values.
  if (discardSheet.isOpen) {
    return (
      <DiscardChangesSheet onDiscard={onClose} onClose={discardSheet.close} />
    );
  }
  return (
    <Sheet title={title} onClose={isDirty ? discardSheet.open : onClose}>
      {message ? (
        <Typography color="textSecondary">{message}</Typography>
      ) : null}
      {children}
      <FormError control={control} />
      {footer}
    </Sheet>
  );
}
