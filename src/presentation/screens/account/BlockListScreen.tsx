import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { BlockedThread } from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  PaginatedList,
  Screen,
  StatusView,
} from '../../components/common';
import { useBlocks, useSetThreadBlocked } from '../../hooks/blocks';

export function BlockListScreen() {
  const blocksQuery = useBlocks();
  return (
    <Screen title="Blocked">
      <PaginatedList
        query={blocksQuery}
        // The key resets the button's progress when the row is recycled.
        renderItem={block => <BlockRow key={block.id} block={block} />}
        emptyView={
          <StatusView
            icon={ShieldCheck}
            title="You haven't blocked anyone"
            message="To block a shop or a fan, open the menu at the top of your conversation with them."
          />
        }
      />
    </Screen>
  );
}

function BlockRow({ block }: { block: BlockedThread }) {
  const setBlocked = useSetThreadBlocked(block.threadId);
  return (
    <Card variant="rows">
      <ListRow
        title={block.displayName}
        subtitle={`Since ${formatShortDate(block.createdAt)}`}
        leading={<Avatar name={block.displayName} url={block.avatarUrl} />}
        trailing={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock ${block.displayName}`}
            variant="tonal"
            size="small"
            requiresConnection
            onPress={() => setBlocked.mutateAsync(false)}
          />
        }
      />
    </Card>
  );
}
