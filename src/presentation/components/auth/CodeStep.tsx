import { useState } from 'react';

import type { Role } from '../../../data/api/generated/types';
import { EMAIL_CODE_LENGTH } from '../../../domain/forms/fieldSchemas';
import type { CodeRequest } from '../../../domain/forms/signInForm';
import { useRequestCode, useVerifyCode } from '../../hooks/account';
import { Button, Column, Typography } from '../common';
import { EmailCodeField } from './EmailCodeField';
import { ResendCodeButton } from './ResendCodeButton';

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
      <EmailCodeField
        value={code}
        error={verifyCode.error}
        onChange={handleCodeChange}
      />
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
