import Ban from 'lucide-react-native/icons/ban';

import type { Thread } from '../../../domain/threads';
import { useSetThreadBlocked } from '../../hooks/blocks';
import { Button, Notice } from '../common';

export function SendRestrictionNotice({ thread }: { thread: Thread }) {
  const setBlocked = useSetThreadBlocked(thread.id);

  if (thread.sendRestriction !== 'blocked_by_you') {
    return (
      <Notice
        tone="neutral"
        message="You can't send messages in this conversation."
      />
    );
  }
  return (
    <>
      <Notice
        tone="neutral"
        icon={Ban}
        message={`You blocked ${thread.counterpart.displayName}. Neither of you can send messages.`}
      />
      <Button
        label="Unblock"
        variant="tonal"
        requiresConnection
        onPress={() => setBlocked.mutateAsync(false)}
      />
    </>
  );
}
