import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';

import type { ThreadMessage } from '../../../data/api/generated/types';
import { formatTime } from '../../../domain/dates';
import type { Thread } from '../../../domain/threads';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Column, MenuRow } from '../common';
import { MessageBody } from './MessageBody';
import { MessageMenuSheet } from './MessageMenuSheet';
import { OrderSubjectCard, ProductSubjectCard } from './SubjectCards';

interface SentMessageRowProps {
  thread: Thread;
  message: ThreadMessage;
}

export function SentMessageRow({ thread, message }: SentMessageRowProps) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { id, isOwn, text, product, order } = message;

  function openReportForm() {
    menu.close();
    navigation.navigate('AbuseReportForm', {
      targetType: 'message',
      targetId: id,
    });
  }

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {product && <ProductSubjectCard thread={thread} product={product} />}
      {order && <OrderSubjectCard thread={thread} order={order} />}
      <MessageBody
        text={text}
        caption={formatTime(message.sentAt)}
        isOwn={isOwn}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <MessageMenuSheet text={text} onClose={menu.close}>
          {!isOwn && (
            <MenuRow
              icon={Flag}
              title="Report message"
              isDestructive
              onPress={openReportForm}
            />
          )}
        </MessageMenuSheet>
      )}
    </Column>
  );
}
