import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import type { Account } from '../../../data/api/generated/types';
import { Avatar, IconButton, ListRow } from '../common';

export function ProfileSummary({ account }: { account: Account }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={account.displayName}
      subtitle={account.email}
      leading={<Avatar name={account.displayName} size={56} />}
      trailing={
        <IconButton
          icon={Pencil}
          label="Edit profile"
          variant="tonal"
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    />
  );
}
