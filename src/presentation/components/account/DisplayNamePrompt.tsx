import { useNavigation } from '@react-navigation/native';

import { isGeneratedDisplayName } from '../../../domain/forms/profileForm';
import { useAccount } from '../../hooks/account';
import { Button, Notice } from '../common';

/** Renders nothing once the user has chosen a display name. */
export function DisplayNamePrompt() {
  const navigation = useNavigation();
  const account = useAccount().data;

  if (!account || !isGeneratedDisplayName(account.displayName)) {
    return null;
  }
  return (
    <Notice
      message={`Creators see you as “${account.displayName}”.`}
      action={
        <Button
          label="Choose a name"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    />
  );
}
