import type { InboundLine } from '../../../data/api/generated/types';
import { pluralizeCount } from '../../../domain/text';
import { ConfirmSheet } from '../common';
import { InboundLineCards } from './InboundSections';

interface CountConfirmationSheetProps {
  countedLines: InboundLine[];
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function CountConfirmationSheet({
  countedLines,
  onConfirm,
  onClose,
}: CountConfirmationSheetProps) {
  const unitCount = countedLines.reduce(
    (sum, line) => sum + (line.receivedQuantity ?? 0),
    0,
  );
  const differingLines = countedLines.filter(line => line.difference !== 0);
  const hasDifference = differingLines.length > 0;
  const comparison = hasDifference
    ? 'The creator will see these differences.'
    : 'Your count matches what the creator sent.';

  return (
    <ConfirmSheet
      title={`Add ${pluralizeCount(unitCount, 'unit')} to stock?`}
      message={`A kit can be received only once. ${comparison}`}
      confirmLabel="Yes, add to stock"
      cancelLabel="Count again"
      variant="primary"
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <InboundLineCards lines={differingLines} />
    </ConfirmSheet>
  );
}
