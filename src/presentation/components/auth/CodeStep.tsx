import { useState } from 'react';

import { CODE_RESEND_DELAY_MS } from '../../../constants/timing';
import { getErrorMessage } from '../../../data/api/ApiError';
import type { Role } from '../../../data/api/generated/types';
import { EMAIL_CODE_LENGTH } from '../../../domain/forms/fieldSchemas';
import type { CodeRequest } from '../../../domain/forms/signInForm';
import { useRequestCode, useVerifyCode } from '../../hooks/account';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { Button, CodeInput, Column, Typography, useToast } from '../common';
import { Field } from '../forms';

interface CodeStepProps {
  request: CodeRequest;
  initialRole: Role | null;
  onChangeEmail(): void;
}

export function CodeStep({
  request,
  initialRole,
  onChangeEmail,
}: CodeStepProps) {
  const [code, setCode] = useState('');
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode(request.email, initialRole);

  function handleCodeChange(newCode: string) {
    setCode(newCode);
    if (newCode.length === EMAIL_CODE_LENGTH && newCode !== code) {
      verifyCode.mutate(newCode);
    }
  }

  return (
    <>
      <Column gap="xs">
        <Typography variant="title" role="heading">
          Check your email
        </Typography>
        <Typography color="textSecondary">
          We sent a code to {request.email}.
        </Typography>
      </Column>
      <Field
        errorMessage={
          verifyCode.error ? getErrorMessage(verifyCode.error) : undefined
        }
      >
        <CodeInput
          value={code}
          hasError={verifyCode.isError}
          onChange={handleCodeChange}
        />
      </Field>
      <Button
        label="Continue"
        disabled={code.length < EMAIL_CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => verifyCode.mutate(code)}
      />
      <Column>
        <ResendCodeButton onResend={() => requestCode.mutateAsync(request)} />
        <Button
          label="Use another email"
          variant="link"
          size="small"
          onPress={onChangeEmail}
        />
      </Column>
    </>
  );
}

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
