import FileText from 'lucide-react-native/icons/file-text';
import Store from 'lucide-react-native/icons/store';
import UserX from 'lucide-react-native/icons/user-x';

import type { DeletionBlocker } from '../../../data/api/generated/types';
import {
  Button,
  Card,
  ConfirmSheet,
  IconCircle,
  ListRow,
  Notice,
  Screen,
  ScrollingQueryView,
  Section,
  useToast,
} from '../../components/common';
import { useDeleteAccount, useDeletionBlockers } from '../../hooks/account';
import { useOpenPlatformLink } from '../../hooks/platformLinks';
import { useDisclosure } from '../../hooks/useDisclosure';

export function DeleteAccountScreen() {
  const showToast = useToast();
  const blockersQuery = useDeletionBlockers();
  const deleteAccount = useDeleteAccount();
  const confirmSheet = useDisclosure();

  async function handleDelete() {
    await deleteAccount.mutateAsync();
    showToast('Your account has been deleted.');
  }

  return (
    <Screen
      title="Delete my account"
      footer={
        <Button
          label="Delete account"
          variant="destructive"
          disabled={blockersQuery.data?.items.length !== 0}
          requiresConnection
          onPress={confirmSheet.open}
        />
      }
    >
      <ScrollingQueryView query={blockersQuery} skeletonHeights={[240]}>
        {({ items: blockers }) => (
          <>
            {blockers.length > 0 && <BlockerList blockers={blockers} />}
            <DeletionEffects />
          </>
        )}
      </ScrollingQueryView>
      {confirmSheet.isOpen && (
        <ConfirmSheet
          title="Delete your account for good?"
          message="This happens right away and can't be undone."
          confirmLabel="Yes, delete it"
          cancelLabel="Keep my account"
          onConfirm={handleDelete}
          onClose={confirmSheet.close}
        />
      )}
    </Screen>
  );
}

function BlockerList({ blockers }: { blockers: DeletionBlocker[] }) {
  const openPlatformLink = useOpenPlatformLink();
  return (
    <Section title="You can't delete your account yet">
      {blockers.map(({ code, message }) => (
        <Notice key={code} tone="warning" message={message} />
      ))}
      <Button
        label="Contact support"
        variant="link"
        size="small"
        requiresConnection
        onPress={() => openPlatformLink('supportUrl')}
      />
    </Section>
  );
}

function DeletionEffects() {
  return (
    <Section title="What happens">
      <Card variant="rows">
        <ListRow
          leading={<IconCircle icon={UserX} tone="error" />}
          title="Your data is erased"
          subtitle="Your email, name, addresses, messages and follows."
        />
        <ListRow
          leading={<IconCircle icon={Store} tone="error" />}
          title="If you have a shop, it closes"
          subtitle="Its products and photos are removed. Nobody else can take its link."
        />
        <ListRow
          leading={<IconCircle icon={FileText} />}
          title="Invoices are kept"
          subtitle="Tax law requires us to keep invoices and payment records."
        />
      </Card>
    </Section>
  );
}
