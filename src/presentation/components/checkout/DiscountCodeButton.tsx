import Tag from 'lucide-react-native/icons/tag';

import type { QuoteRequest } from '../../../data/api/generated/types';
import { discountEntryFormSchema } from '../../../domain/forms/checkoutForms';
import { useCheckDiscountCode } from '../../hooks/checkout';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, Sheet } from '../common';
import { FormError, submitForm, TextField, useSchemaForm } from '../forms';

interface DiscountCodeProps {
  quoteRequest: QuoteRequest;
  onChange(discountCode: string | null): void;
}

export function DiscountCodeButton({
  quoteRequest,
  onChange,
}: DiscountCodeProps) {
  const sheet = useDisclosure();
  const action = quoteRequest.discountCode
    ? { label: 'Remove code', onPress: () => onChange(null) }
    : { label: 'Add a code', icon: Tag, onPress: sheet.open };
  return (
    <>
      <Button
        {...action}
        variant="tonal"
        size="small"
        fill
        requiresConnection
      />
      {sheet.isOpen && (
        <DiscountCodeSheet
          quoteRequest={quoteRequest}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function DiscountCodeSheet({
  quoteRequest,
  onChange,
  onClose,
}: DiscountCodeProps & { onClose(): void }) {
  const checkDiscountCode = useCheckDiscountCode();
  const form = useSchemaForm(discountEntryFormSchema, { discountCode: '' });

  function handleSubmit() {
    return submitForm(form, async ({ discountCode }) => {
      const message = await checkDiscountCode.mutateAsync({
        ...quoteRequest,
        discountCode,
      });
      if (message) {
        form.setError('discountCode', { message });
      } else {
        onChange(discountCode);
        onClose();
      }
    });
  }

  return (
    <Sheet title="Add a discount code" onClose={onClose}>
      <TextField
        control={form.control}
        name="discountCode"
        label="Discount code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void handleSubmit()}
      />
      <FormError control={form.control} />
      <Button
        label="Apply code"
        isLoading={checkDiscountCode.isPending}
        requiresConnection
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
