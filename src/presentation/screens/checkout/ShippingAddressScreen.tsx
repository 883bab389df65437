import { FormProvider } from 'react-hook-form';

import { createBlankAddress } from '../../../domain/forms/addressForm';
import { shippingAddressFormSchema } from '../../../domain/forms/checkoutForms';
import { Button } from '../../components/common';
import { FormScreen, submitForm, useSchemaForm } from '../../components/forms';
import { AddressFields } from '../../components/forms/AddressFields';
import {
  useSetShippingAddress,
  useShippingAddress,
} from '../../hooks/checkout';
import { useRegion } from '../../hooks/useRegion';
import type { StackScreenProps } from '../../navigation/routeParams';

export function ShippingAddressScreen({
  navigation,
}: StackScreenProps<'ShippingAddress'>) {
  const { country } = useRegion();
  // Checkout opens this screen only after the address has loaded.
  const address = useShippingAddress().data;
  const setShippingAddress = useSetShippingAddress();
  const form = useSchemaForm(shippingAddressFormSchema, {
    shippingAddress: address ?? createBlankAddress(country),
  });

  function handleSubmit() {
    return submitForm(form, async request => {
      await setShippingAddress.mutateAsync(request);
      navigation.goBack();
    });
  }

  return (
    <FormScreen
      title="Shipping address"
      control={form.control}
      footer={
        <Button
          label="Use this address"
          requiresConnection
          onPress={handleSubmit}
        />
      }
    >
      <FormProvider {...form}>
        <AddressFields name="shippingAddress" />
      </FormProvider>
    </FormScreen>
  );
}
