import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';

import type { Thread } from '../../../domain/threads';
import { useSetThreadBlocked } from '../../hooks/blocks';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  Card,
  ConfirmSheet,
  IconButton,
  MenuRow,
  Sheet,
  Typography,
} from '../common';

export function ThreadMenu({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const setBlocked = useSetThreadBlocked(thread.id);
  const menu = useDisclosure();
  const blockSheet = useDisclosure();
  const { counterpart, role } = thread;

  function openShop(slug: string) {
    menu.close();
    navigation.navigate('Shop', { slug });
  }

  function openOrders() {
    menu.close();
    navigation.navigate('ThreadOrders', { threadId: thread.id, role });
  }

  function openBlockSheet() {
    menu.close();
    blockSheet.open();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Conversation options"
        onPress={menu.open}
      />
      {menu.isOpen && (
        <Sheet title={counterpart.displayName} onClose={menu.close}>
          <Card variant="rows">
            {counterpart.type === 'shop' && (
              <MenuRow
                icon={Store}
                title="View shop"
                onPress={() => openShop(counterpart.slug)}
              />
            )}
            <MenuRow
              icon={Package}
              title={role === 'fan' ? 'Your orders here' : "This fan's orders"}
              onPress={openOrders}
            />
            {thread.sendRestriction !== 'blocked_by_you' && (
              <MenuRow
                icon={Ban}
                title="Block"
                isDestructive
                requiresConnection
                onPress={openBlockSheet}
              />
            )}
          </Card>
          <Typography variant="caption" color="textSecondary">
            To report a message, tap it.
          </Typography>
        </Sheet>
      )}
      {blockSheet.isOpen && (
        <ConfirmSheet
          title={`Block ${counterpart.displayName}?`}
          message="Neither of you can send messages until you unblock them. Orders aren't affected."
          confirmLabel="Yes, block"
          onConfirm={() => setBlocked.mutateAsync(true)}
          onClose={blockSheet.close}
        />
      )}
    </>
  );
}
