import Heart from 'lucide-react-native/icons/heart';
import Store from 'lucide-react-native/icons/store';

import {
  type CodeRequest,
  signInFormSchema,
} from '../../../domain/forms/signInForm';
import { useRequestCode } from '../../hooks/account';
import { Button, Typography } from '../common';
import {
  ChoiceField,
  FormError,
  submitForm,
  TextField,
  useSchemaForm,
} from '../forms';

const ROLE_OPTIONS = [
  {
    value: 'creator',
    label: "I'm a creator",
    description: 'Open my own shop',
    icon: Store,
  },
  {
    value: 'fan',
    label: "I'm a fan",
    description: 'Buy from creators',
    icon: Heart,
  },
];

interface EmailStepProps {
  title: string;
  hasRoleChoice: boolean;
  previousRequest: CodeRequest | null;
  onCodeSent(request: CodeRequest): void;
}

export function EmailStep({
  title,
  hasRoleChoice,
  previousRequest,
  onCodeSent,
}: EmailStepProps) {
  const requestCode = useRequestCode();
  const form = useSchemaForm(signInFormSchema, {
    email: previousRequest?.email ?? '',
    role: previousRequest?.role ?? 'creator',
  });

  function handleSubmit() {
    return submitForm(form, async ({ email, role }) => {
      const request = { email, role: hasRoleChoice ? role : null };
      await requestCode.mutateAsync(request);
      onCodeSent(request);
    });
  }

  return (
    <>
      <Typography variant="title" role="heading">
        {title}
      </Typography>
      {hasRoleChoice && (
        <ChoiceField
          control={form.control}
          name="role"
          label="Account type"
          isLabelHidden
          options={ROLE_OPTIONS}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={handleSubmit}
      />
      <FormError control={form.control} />
      <Button
        label="Email me a code"
        isLoading={requestCode.isPending}
        onPress={handleSubmit}
      />
    </>
  );
}
