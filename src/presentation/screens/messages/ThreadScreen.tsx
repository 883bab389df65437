import { getMessageSubject, type ThreadOrigin } from '../../../domain/threads';
import { QueryFallback, Screen } from '../../components/common';
import { Conversation } from '../../components/messages/Conversation';
import { useOpenedThreadId } from '../../hooks/threads';
import type { StackScreenProps } from '../../navigation/routeParams';

export function ThreadScreen({
  route: { params },
}: StackScreenProps<'Thread'>) {
  return 'threadId' in params ? (
    <Conversation key={params.threadId} threadId={params.threadId} />
  ) : (
    <ConversationFromOrigin origin={params} />
  );
}

function ConversationFromOrigin({ origin }: { origin: ThreadOrigin }) {
  const threadIdQuery = useOpenedThreadId(origin);

  if (threadIdQuery.data === undefined) {
    return (
      <Screen title="">
        <QueryFallback query={threadIdQuery} />
      </Screen>
    );
  }
  return (
    <Conversation
      threadId={threadIdQuery.data}
      subject={getMessageSubject(origin)}
    />
  );
}
