import LogOut from 'lucide-react-native/icons/log-out';
import { useSelector } from 'react-redux';

import type { Account } from '../../../data/api/generated/types';
import { RoleMenu } from '../../components/account/RoleMenu';
import { SignInPrompt } from '../../components/auth/SignInGate';
import {
  Avatar,
  Card,
  ConfirmSheet,
  ListRow,
  MenuRow,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useAccount, useSignOut } from '../../hooks/account';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectIsSignedIn } from '../../redux/sessionSlice';

export function AccountScreen() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const accountQuery = useAccount();

  return (
    <Screen title="Account">
      {isSignedIn ? (
        <QueryView query={accountQuery}>
          {account => <AccountMenu account={account} />}
        </QueryView>
      ) : (
        <ScrollContent>
          <SignInPrompt />
        </ScrollContent>
      )}
    </Screen>
  );
}

function AccountMenu({ account }: { account: Account }) {
  const signOut = useSignOut();
  const signOutSheet = useDisclosure();

  return (
    <ScrollContent>
      <ListRow
        title={account.displayName}
        subtitle={account.email}
        leading={<Avatar name={account.displayName} size={56} />}
      />
      <RoleMenu roles={account.roles} />
      <Card variant="rows">
        <MenuRow
          icon={LogOut}
          title="Sign out"
          isDestructive
          onPress={signOutSheet.open}
        />
      </Card>
      {signOutSheet.isOpen && (
        <ConfirmSheet
          title="Sign out?"
          message="You'll need a new email code to sign in again."
          confirmLabel="Yes, sign out"
          onConfirm={signOut}
          onClose={signOutSheet.close}
        />
      )}
    </ScrollContent>
  );
}
