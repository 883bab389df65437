import { ConfirmSheet } from '../common';

interface DiscardChangesSheetProps {
  onDiscard(): void;
  onClose(): void;
}

export function DiscardChangesSheet({
  onDiscard,
  onClose,
}: DiscardChangesSheetProps) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
