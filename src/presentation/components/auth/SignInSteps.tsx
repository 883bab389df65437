import { type ReactNode, useState } from 'react';

import type { Role } from '../../../data/api/generated/types';
import type { CodeRequest } from '../../../domain/forms/signInForm';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LegalConsent } from './LegalConsent';

interface SignInStepsProps {
  title: string;
  hasRoleChoice: boolean;
  /** The role that becomes active. The default is the chosen one, or else the account's. */
  initialRole?: Role;
  emailStepFooter?: ReactNode;
}

/** Asks for an email address and then for the code that was sent to it. */
export function SignInSteps({
  title,
  hasRoleChoice,
  initialRole,
  emailStepFooter,
}: SignInStepsProps) {
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const [step, setStep] = useState<'email' | 'code'>('email');

  function showCodeStep(sentRequest: CodeRequest) {
    setRequest(sentRequest);
    setStep('code');
  }

  if (step === 'code' && request) {
    return (
      <CodeStep
        request={request}
        initialRole={initialRole ?? request.role}
        onChangeEmail={() => setStep('email')}
      />
    );
  }
  return (
    <>
      <EmailStep
        title={title}
        hasRoleChoice={hasRoleChoice}
        previousRequest={request}
        onCodeSent={showCodeStep}
      />
      {emailStepFooter}
      <LegalConsent />
    </>
  );
}
