import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useSignOut } from '../../hooks/account';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Card, ConfirmSheet, MenuRow, Section } from '../common';

export function SecurityMenu() {
  const navigation = useNavigation();
  const signOut = useSignOut();
  const signOutSheet = useDisclosure();

  return (
    <Section title="Your account">
      <Card variant="rows">
        <MenuRow
          icon={ShieldCheck}
          title="Privacy and security"
          onPress={() => navigation.navigate('PrivacyAndSecurity')}
        />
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
    </Section>
  );
}
