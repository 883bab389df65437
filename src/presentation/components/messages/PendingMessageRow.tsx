import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useDispatch } from 'react-redux';

import type { PendingMessage } from '../../../domain/messages';
import { useIsSending, useSendMessage } from '../../hooks/messages';
import { useDisclosure } from '../../hooks/useDisclosure';
import { removePendingMessage } from '../../redux/unsentMessagesSlice';
import { Button, Column, MenuRow } from '../common';
import { MessageBody } from './MessageBody';
import { MessageMenuSheet } from './MessageMenuSheet';

interface PendingMessageRowProps {
  threadId: string;
  message: PendingMessage;
}

export function PendingMessageRow({
  threadId,
  message,
}: PendingMessageRowProps) {
  const dispatch = useDispatch();
  const sendMessage = useSendMessage(threadId);
  const isSending = useIsSending(message);
  const menu = useDisclosure();
  const { text, clientMessageId } = message;

  return (
    <Column gap="xs" align="flex-end">
      <MessageBody
        text={text}
        caption={isSending ? 'Sending…' : 'Not sent'}
        isOwn
        onPress={menu.open}
      />
      {!isSending && (
        <Button
          icon={RotateCw}
          label="Send again"
          variant="destructive"
          size="small"
          requiresConnection
          onPress={() => sendMessage.mutate(message)}
        />
      )}
      {menu.isOpen && (
        <MessageMenuSheet text={text} onClose={menu.close}>
          <MenuRow
            icon={Trash}
            title="Delete message"
            trailing={false}
            isDestructive
            disabled={isSending}
            onPress={() =>
              dispatch(removePendingMessage({ threadId, clientMessageId }))
            }
          />
        </MessageMenuSheet>
      )}
    </Column>
  );
}
