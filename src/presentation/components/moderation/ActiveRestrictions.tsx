import Ban from 'lucide-react-native/icons/ban';

import type { StaffAbuseReport } from '../../../data/api/generated/types';
import { useModerationDecisions } from '../../hooks/abuseReports';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, ConfirmSheet, Notice } from '../common';

/** The takedown and the suspension that are in force, each with its undo action. */
export function ActiveRestrictions({ report }: { report: StaffAbuseReport }) {
  const { revertTakedown, revertSuspension } = useModerationDecisions(report);
  return (
    <>
      {report.takedownReason !== null && (
        <RestrictionNotice
          title="This product is taken down"
          reason={report.takedownReason}
          undoLabel="Undo takedown"
          undoMessage="The creator gets an email and can publish the product again."
          canUndo={report.canRestoreProduct}
          onUndo={revertTakedown}
        />
      )}
      {report.suspensionReason !== null && (
        <RestrictionNotice
          title="This shop is suspended"
          reason={report.suspensionReason}
          undoLabel="Undo suspension"
          undoMessage="The shop opens again right away, and the creator gets an email."
          canUndo={report.canReinstateShop}
          onUndo={revertSuspension}
        />
      )}
    </>
  );
}

interface RestrictionNoticeProps {
  title: string;
  reason: string;
  undoLabel: string;
  undoMessage: string;
  canUndo: boolean;
  onUndo(): Promise<void>;
}

function RestrictionNotice({
  title,
  reason,
  undoLabel,
  undoMessage,
  canUndo,
  onUndo,
}: RestrictionNoticeProps) {
  const undoSheet = useDisclosure();
  return (
    <>
      <Notice
        tone="warning"
        icon={Ban}
        title={title}
        message={`The creator was told: ${reason}`}
        action={
          canUndo && (
            <Button
              label={undoLabel}
              variant="link"
              size="small"
              requiresConnection
              onPress={undoSheet.open}
            />
          )
        }
      />
      {undoSheet.isOpen && (
        <ConfirmSheet
          title={`${undoLabel}?`}
          message={undoMessage}
          confirmLabel="Yes, undo it"
          variant="primary"
          onConfirm={onUndo}
          onClose={undoSheet.close}
        />
      )}
    </>
  );
}
