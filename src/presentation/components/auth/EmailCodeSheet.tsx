import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { EMAIL_CODE_LENGTH } from '../../../domain/forms/fieldSchemas';
import { useAccount } from '../../hooks/account';
import { Button, Sheet, Typography } from '../common';
import { EmailCodeField } from './EmailCodeField';
import { ResendCodeButton } from './ResendCodeButton';

interface EmailCodeSheetProps {
  submitLabel: string;
  /** A failure is shown under the code. */
  onSubmit(code: string): Promise<unknown>;
  onResend(): Promise<unknown>;
  onClose(): void;
}

/** Asks the signed-in user for the emailed code that confirms a sensitive change. */
export function EmailCodeSheet({
  submitLabel,
  onSubmit,
  onResend,
  onClose,
}: EmailCodeSheetProps) {
  const [code, setCode] = useState('');
  const recipient = useAccount().data?.email ?? 'your email address';
  const submission = useMutation({ mutationFn: () => onSubmit(code) });

  return (
    <Sheet title="Check your email" onClose={onClose}>
      <Typography color="textSecondary">
        We sent a code to {recipient}.
      </Typography>
      <EmailCodeField
        value={code}
        error={submission.error}
        onChange={setCode}
      />
      <Button
        label={submitLabel}
        disabled={code.length < EMAIL_CODE_LENGTH}
        isLoading={submission.isPending}
        onPress={submission.mutate}
        requiresConnection
      />
      <ResendCodeButton onResend={onResend} />
    </Sheet>
  );
}
