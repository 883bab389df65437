import type { SuspensionNotice } from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import { useOpenPlatformLink } from '../../hooks/platformLinks';
import { Button, Notice } from '../common';

const CONSEQUENCE_TEXT = "Fans can't see it, and payouts are on hold.";

export function SuspensionAlert({
  suspension: { suspendedAt, reason },
}: {
  suspension: SuspensionNotice;
}) {
  const openPlatformLink = useOpenPlatformLink();
  return (
    <Notice
      tone="error"
      title={`Your shop was suspended on ${formatShortDate(suspendedAt)}`}
      message={
        reason ? `${CONSEQUENCE_TEXT}\nReason: ${reason}` : CONSEQUENCE_TEXT
      }
      action={
        <Button
          label="Contact support"
          variant="link"
          size="small"
          requiresConnection
          onPress={() => openPlatformLink('supportUrl')}
        />
      }
    />
  );
}
