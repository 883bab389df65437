import type { ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'destructive' | 'primary';
  /** The sheet closes when this succeeds. A failure is shown and keeps it open. */
  onConfirm(): unknown;
  onClose(): void;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  variant = 'destructive',
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  async function handleConfirm() {
    await onConfirm();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Typography color="textSecondary">{message}</Typography>
      {children}
      <Button label={confirmLabel} variant={variant} onPress={handleConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
