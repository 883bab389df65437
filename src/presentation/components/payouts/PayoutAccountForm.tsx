import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type {
  PayoutAccountRequest,
  PayoutMethod,
  PayoutOverview,
} from '../../../data/api/generated/types';
import { payoutAccountFormSchema } from '../../../domain/forms/payoutAccountForm';
import { LABEL_BY_PAYOUT_METHOD } from '../../../domain/payouts';
import {
  useRequestPayoutAccountCode,
  useSavePayoutAccount,
} from '../../hooks/payouts';
import { EmailCodeSheet } from '../auth/EmailCodeSheet';
import {
  Button,
  Card,
  IconCircle,
  ListRow,
  Notice,
  Section,
  useToast,
} from '../common';
import {
  BankAccountFields,
  ChoiceField,
  FormScreen,
  submitForm,
  TextField,
  useSchemaForm,
} from '../forms';

const DETAILS_BY_METHOD = {
  bank: { icon: Landmark, description: 'Euros only' },
  paypal: { icon: Wallet, description: 'Any currency' },
};

interface PayoutAccountFormProps {
  title: string;
  overview: PayoutOverview;
}

export function PayoutAccountForm({
  title,
  overview: { account, availableMethods },
}: PayoutAccountFormProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const requestCode = useRequestPayoutAccountCode();
  const saveAccount = useSavePayoutAccount();
  const [unconfirmedAccount, setUnconfirmedAccount] =
    useState<PayoutAccountRequest | null>(null);
  const form = useSchemaForm(payoutAccountFormSchema, {
    method: availableMethods.includes('bank') ? 'bank' : 'paypal',
    bankAccount: { holderName: '', iban: '' },
    paypalEmail: '',
  });
  const { control } = form;
  const method = useWatch({ control, name: 'method' });

  function handleSubmit() {
    return submitForm(form, async request => {
      await requestCode.mutateAsync(request);
      setUnconfirmedAccount(request);
    });
  }

  // Unlike submitForm, form.handleSubmit rethrows a failure, which the sheet shows under the code.
  function handleCodeSubmit(code: string) {
    return form.handleSubmit(async request => {
      await saveAccount.mutateAsync({ ...request, code });
      showToast('Payout account saved');
      navigation.goBack();
    })();
  }

  return (
    <FormScreen
      title={title}
      control={control}
      footer={
        <Button
          label="Email me a code"
          onPress={handleSubmit}
          requiresConnection
        />
      }
    >
      {account && (
        <Section title="Current account">
          <Card variant="rows">
            <ListRow
              title={LABEL_BY_PAYOUT_METHOD[account.method]}
              subtitle={account.maskedIdentifier}
              leading={
                <IconCircle
                  icon={DETAILS_BY_METHOD[account.method].icon}
                  tone="success"
                />
              }
            />
          </Card>
        </Section>
      )}
      <ChoiceField
        control={control}
        name="method"
        label={account ? 'Replace it with' : 'Get paid to'}
        options={availableMethods.map(buildMethodOption)}
      />
      {method === 'bank' ? (
        <BankAccountFields
          control={control}
          holderNamePath="bankAccount.holderName"
          ibanPath="bankAccount.iban"
        />
      ) : (
        <TextField
          control={control}
          name="paypalEmail"
          label="PayPal email"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      <Notice
        icon={ShieldCheck}
        message="Fans never see these details. To protect your money, we confirm every change with a code sent to your email."
      />
      {unconfirmedAccount && (
        <EmailCodeSheet
          submitLabel="Save account"
          onSubmit={handleCodeSubmit}
          onResend={() => requestCode.mutateAsync(unconfirmedAccount)}
          onClose={() => setUnconfirmedAccount(null)}
        />
      )}
    </FormScreen>
  );
}

function buildMethodOption(method: PayoutMethod) {
  return {
    value: method,
    label: LABEL_BY_PAYOUT_METHOD[method],
    ...DETAILS_BY_METHOD[method],
  };
}
