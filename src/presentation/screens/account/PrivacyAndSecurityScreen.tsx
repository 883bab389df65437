import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';

import {
  Card,
  ConfirmSheet,
  MenuRow,
  Screen,
  ScrollContent,
  Section,
} from '../../components/common';
import { useSignOutEverywhere } from '../../hooks/account';
import { useShareDownload } from '../../hooks/files';
import { useDisclosure } from '../../hooks/useDisclosure';

const EXPORT_FILE = {
  fileName: 'fanfold-data.json',
  mimeType: 'application/json',
};

export function PrivacyAndSecurityScreen() {
  const navigation = useNavigation();
  const shareDownload = useShareDownload();
  const signOutEverywhere = useSignOutEverywhere();
  const signOutSheet = useDisclosure();

  return (
    <Screen title="Privacy and security">
      <ScrollContent>
        <Section title="Safety">
          <Card variant="rows">
            <MenuRow
              icon={Ban}
              title="Blocked"
              subtitle="Shops and fans that can't message you"
              onPress={() => navigation.navigate('BlockList')}
            />
            <MenuRow
              icon={MonitorSmartphone}
              title="Sign out everywhere"
              subtitle="If you lost a phone or shared a code"
              requiresConnection
              onPress={signOutSheet.open}
            />
          </Card>
        </Section>
        <Section title="Your data">
          <Card variant="rows">
            <MenuRow
              icon={Download}
              title="Export my data"
              subtitle="A file with what we store about you"
              requiresConnection
              onPress={() => shareDownload('/me/export', EXPORT_FILE)}
            />
            <MenuRow
              icon={Trash}
              title="Delete my account"
              subtitle="Erase your personal data for good"
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Card>
        </Section>
      </ScrollContent>
      {signOutSheet.isOpen && (
        <ConfirmSheet
          title="Sign out everywhere?"
          message="You'll be signed out on every device, including this one."
          confirmLabel="Yes, sign out everywhere"
          onConfirm={() => signOutEverywhere.mutateAsync()}
          onClose={signOutSheet.close}
        />
      )}
    </Screen>
  );
}
