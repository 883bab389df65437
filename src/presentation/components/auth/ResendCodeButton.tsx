import { useState } from 'react';

import { CODE_RESEND_DELAY_MS } from '../../../constants/timing';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { Button, useToast } from '../common';

export function ResendCodeButton({
  onResend,
}: {
  onResend(): Promise<unknown>;
}) {
  const showToast = useToast();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(sentAtMs + CODE_RESEND_DELAY_MS);

  async function resendCode() {
    await onResend();
    setSentAtMs(Date.now());
    showToast('We sent you a new code.');
  }

  return (
    <Button
      label={
        remainingSeconds > 0
          ? `Resend code in ${remainingSeconds} s`
          : 'Resend code'
      }
      variant="link"
      size="small"
      disabled={remainingSeconds > 0}
      onPress={resendCode}
    />
  );
}
