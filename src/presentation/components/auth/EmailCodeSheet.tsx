import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '../../../data/api/ApiError';
import { EMAIL_CODE_LENGTH } from '../../../domain/forms/fieldSchemas';
import { useAccount } from '../../hooks/account';
import { Button, CodeInput, Sheet, Typography } from '../common';
import { Field } from '../forms';
import { ResendCodeButton } from './CodeStep';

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
      <Field
        errorMessage={
          submission.error ? getErrorMessage(submission.error) : undefined
        }
      >
        <CodeInput
          value={code}
          hasError={submission.isError}
          onChange={setCode}
        />
      </Field>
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
