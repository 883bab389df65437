import { getMessageSubject, type ThreadOrigin } from '../../../domain/threads';
import { QueryFallback, Screen } from '../../components/common';
import { ThreadView } from '../../components/messages/ThreadView';
import { useOpenedThreadId } from '../../hooks/threads';
import type { StackScreenProps } from '../../navigation/routeParams';

export function ThreadScreen({
  route: { params },
}: StackScreenProps<'Thread'>) {
  return 'threadId' in params ? (
    <ThreadView key={params.threadId} threadId={params.threadId} />
  ) : (
    <ThreadViewFromOrigin origin={params} />
  );
}

function ThreadViewFromOrigin({ origin }: { origin: ThreadOrigin }) {
  const threadIdQuery = useOpenedThreadId(origin);

  if (threadIdQuery.data === undefined) {
    return (
      <Screen title="">
        <QueryFallback query={threadIdQuery} />
      </Screen>
    );
  }
  return (
    <ThreadView
      threadId={threadIdQuery.data}
      subject={getMessageSubject(origin)}
    />
  );
}
