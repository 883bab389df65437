import type { MessageSubject } from '../../../domain/threads';
import { useThread } from '../../hooks/threads';
import { Screen } from '../common';
import { LatestOrderBar } from './LatestOrderBar';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { SendRestrictionNotice } from './SendRestrictionNotice';
import { ThreadMenu } from './ThreadMenu';

interface ThreadViewProps {
  threadId: string;
  subject?: MessageSubject | null;
}

export function ThreadView({ threadId, subject = null }: ThreadViewProps) {
  const thread = useThread(threadId).data;
  const footer = thread?.canSend ? (
    <MessageComposer thread={thread} initialSubject={subject} />
  ) : (
    thread && <SendRestrictionNotice thread={thread} />
  );

  // The children take `threadId`, so that their requests do not wait for `thread`.
  return (
    <Screen
      title={thread?.counterpart.displayName ?? ''}
      headerAction={thread && <ThreadMenu thread={thread} />}
      footer={footer}
    >
      <LatestOrderBar threadId={threadId} />
      <MessageList threadId={threadId} />
    </Screen>
  );
}
