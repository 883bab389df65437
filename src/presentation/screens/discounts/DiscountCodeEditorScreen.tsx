import { useNavigation } from '@react-navigation/native';

import { discountCodeFormSchema } from '../../../domain/forms/discountCodeForm';
import { Button } from '../../components/common';
import {
  DateTimeField,
  FormScreen,
  submitForm,
  TextField,
  useSchemaForm,
} from '../../components/forms';
import { useCreateDiscountCode } from '../../hooks/discountCodes';

export function DiscountCodeEditorScreen() {
  const navigation = useNavigation();
  const createDiscountCode = useCreateDiscountCode();
  const form = useSchemaForm(discountCodeFormSchema, {
    code: '',
    percent: '',
    expiresAt: null,
    maxUseCount: '',
  });

  function handleSubmit() {
    return submitForm(form, async request => {
      await createDiscountCode.mutateAsync(request);
      navigation.goBack();
    });
  }

  return (
    <FormScreen
      title="New discount code"
      control={form.control}
      footer={
        <Button label="Create code" requiresConnection onPress={handleSubmit} />
      }
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="e.g. THANKS10"
        hint="Letters, digits and hyphens. Fans can type it in capitals or not."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="percent"
        label="Percent off"
        hint="Applies to the items, not to shipping, and comes out of your earnings."
        keyboardType="number-pad"
      />
      <DateTimeField
        control={form.control}
        name="expiresAt"
        label="End date"
        placeholder="No end date"
      />
      <TextField
        control={form.control}
        name="maxUseCount"
        label="Maximum uses"
        placeholder="No limit"
        keyboardType="number-pad"
      />
    </FormScreen>
  );
}
