import Lock from 'lucide-react-native/icons/lock';

import type { SepaMandateRequest } from '../../../data/api/generated/types';
import { sepaMandateFormSchema } from '../../../domain/forms/checkoutForms';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, Card, Sheet, Typography } from '../common';
import {
  FocusGroup,
  FormError,
  submitForm,
  SwitchField,
  useSchemaForm,
} from '../forms';
import { BankAccountFields } from '../forms/BankAccountFields';

interface SepaMandateButtonProps {
  mandateText: string;
  initialHolderName: string;
  submitLabel: string;
  disabled: boolean;
  onSubmit(mandate: SepaMandateRequest): Promise<void>;
}

/** Opens the mandate in a sheet. It holds the form, so that closing the sheet loses nothing. */
export function SepaMandateButton({
  mandateText,
  initialHolderName,
  submitLabel,
  disabled,
  onSubmit,
}: SepaMandateButtonProps) {
  const form = useSchemaForm(sepaMandateFormSchema, {
    sepaMandate: { holderName: initialHolderName, iban: '', isAccepted: false },
  });
  const { control } = form;
  const sheet = useDisclosure();

  function handleSubmit() {
    return submitForm(form, async ({ sepaMandate }) => {
      await onSubmit(sepaMandate);
      sheet.close();
    });
  }

  return (
    <>
      <Button
        label="Continue to bank details"
        disabled={disabled}
        requiresConnection
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Your bank account" onClose={sheet.close}>
          <FocusGroup>
            <BankAccountFields
              control={control}
              holderNamePath="sepaMandate.holderName"
              ibanPath="sepaMandate.iban"
            />
          </FocusGroup>
          <Card variant="filled">
            <Typography variant="caption" color="textSecondary">
              {mandateText}
            </Typography>
          </Card>
          <SwitchField
            control={control}
            name="sepaMandate.isAccepted"
            label="I accept this mandate"
          />
          <FormError control={control} />
          <Button
            label={submitLabel}
            icon={Lock}
            requiresConnection
            onPress={handleSubmit}
          />
        </Sheet>
      )}
    </>
  );
}
