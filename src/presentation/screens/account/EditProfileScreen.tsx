import {
  isGeneratedDisplayName,
  profileFormSchema,
} from '../../../domain/forms/profileForm';
import { Button } from '../../components/common';
import {
  FormScreen,
  submitForm,
  TextField,
  useSchemaForm,
} from '../../components/forms';
import { useAccount, useUpdateAccount } from '../../hooks/account';
import type { StackScreenProps } from '../../navigation/routeParams';

export function EditProfileScreen({
  navigation,
}: StackScreenProps<'EditProfile'>) {
  const displayName = useAccount().data?.displayName ?? '';
  const updateAccount = useUpdateAccount();
  const form = useSchemaForm(profileFormSchema, {
    displayName: isGeneratedDisplayName(displayName) ? '' : displayName,
  });

  function handleSubmit() {
    return submitForm(form, async request => {
      await updateAccount.mutateAsync(request);
      navigation.goBack();
    });
  }

  return (
    <FormScreen
      title="Edit profile"
      control={form.control}
      footer={
        <Button
          label="Save"
          isLoading={updateAccount.isPending}
          requiresConnection
          onPress={handleSubmit}
        />
      }
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Creators see it when you write to them, and a nickname is fine. It never appears on a shop of your own."
        placeholder={displayName}
        autoFocus
        autoCapitalize="words"
        autoComplete="nickname"
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
    </FormScreen>
  );
}
