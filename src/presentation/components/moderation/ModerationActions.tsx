import { useState } from 'react';

import type { StaffAbuseReport } from '../../../data/api/generated/types';
import { useModerationDecisions } from '../../hooks/abuseReports';
import { Button, ConfirmSheet, Row } from '../common';
import { ModerationReasonSheet } from './ModerationReasonSheet';

type Decision = 'takedown' | 'suspension' | 'dismissal';

interface ModerationActionsProps {
  report: StaffAbuseReport;
  onDismissed(): void;
}

export function ModerationActions({
  report,
  onDismissed,
}: ModerationActionsProps) {
  const { takeDownProduct, suspendShop, dismissReport } =
    useModerationDecisions(report);
  const [decision, setDecision] = useState<Decision | null>(null);
  const closeSheet = () => setDecision(null);

  return (
    <>
      <Row gap="sm" align="stretch">
        {report.canTakeDownProduct && (
          <Button
            label="Take down"
            variant="destructive"
            fill
            requiresConnection
            onPress={() => setDecision('takedown')}
          />
        )}
        {report.canSuspendShop && (
          <Button
            label="Suspend shop"
            variant="destructive"
            fill
            requiresConnection
            onPress={() => setDecision('suspension')}
          />
        )}
      </Row>
      {report.canDismiss && (
        <Button
          label="Dismiss report"
          variant="tonal"
          requiresConnection
          onPress={() => setDecision('dismissal')}
        />
      )}
      {decision === 'takedown' && (
        <ModerationReasonSheet
          title="Take down this product?"
          message="It leaves the shop, and the creator can't publish it again."
          submitLabel="Yes, take it down"
          onSubmit={takeDownProduct}
          onClose={closeSheet}
        />
      )}
      {decision === 'suspension' && (
        <ModerationReasonSheet
          title={`Suspend ${report.shopName}?`}
          message="The shop is hidden, and its sales, messages and payouts stop. Existing orders continue."
          submitLabel="Yes, suspend it"
          onSubmit={suspendShop}
          onClose={closeSheet}
        />
      )}
      {decision === 'dismissal' && (
        <ConfirmSheet
          title="Dismiss this report?"
          message={`The ${report.targetType} stays as it is, and nobody is notified.`}
          confirmLabel="Yes, dismiss it"
          variant="primary"
          onConfirm={() => dismissReport().then(onDismissed)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
