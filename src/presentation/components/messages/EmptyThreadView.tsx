import type { Thread } from '../../../domain/threads';
import { DisplayNamePrompt } from '../account/DisplayNamePrompt';
import { Column, ScrollContent, Typography } from '../common';
import { CounterpartAvatar } from './CounterpartAvatar';

const PRIVACY_NOTE_BY_ROLE = {
  creator: "Fans see your shop's name, never your own.",
  fan: 'The creator sees your display name, never your email.',
};

export function EmptyThreadView({
  thread: { counterpart, role },
}: {
  thread: Thread;
}) {
  return (
    <ScrollContent>
      <Column fill align="center" justify="center" gap="sm">
        <CounterpartAvatar counterpart={counterpart} size={72} />
        <Typography variant="heading" align="center">
          Say hello to {counterpart.displayName}
        </Typography>
        <Typography color="textSecondary" align="center">
          {PRIVACY_NOTE_BY_ROLE[role]}
        </Typography>
      </Column>
      {role === 'fan' && <DisplayNamePrompt />}
    </ScrollContent>
  );
}
