import { useNavigation, useRoute } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import type { ThreadRole } from '../../../data/api/generated/types';
import { useThreads, useUnreadCount } from '../../hooks/threads';
import type { TabScreenProps } from '../../navigation/routeParams';
import { FilterChips, PaginatedList, Screen, StatusView } from '../common';
import { ThreadRow } from './ThreadRow';

type ThreadsTabProps = TabScreenProps<'CreatorThreads' | 'FanThreads'>;

interface InboxProps {
  role: ThreadRole;
  emptyView: ReactElement;
}

/** The Messages tab. Its filter is a route parameter, so that other screens can set it. */
export function Inbox({ role, emptyView }: InboxProps) {
  const navigation = useNavigation<ThreadsTabProps['navigation']>();
  const filter = useRoute<ThreadsTabProps['route']>().params?.filter ?? 'all';
  const threadsQuery = useThreads(role, filter === 'unread');
  const unreadCount = useUnreadCount(role);

  const noUnreadView = (
    <StatusView
      icon={CheckCheck}
      tone="success"
      title="You're all caught up"
      message="You have no unread messages."
      action={{
        label: 'Show all messages',
        variant: 'tonal',
        onPress: () => navigation.setParams({ filter: 'all' }),
      }}
    />
  );

  return (
    <Screen title="Messages">
      <FilterChips<typeof filter>
        options={[
          { value: 'all', label: 'All' },
          { value: 'unread', label: 'Unread', count: unreadCount },
        ]}
        value={filter}
        onChange={value => navigation.setParams({ filter: value })}
      />
      <PaginatedList
        key={filter}
        query={threadsQuery}
        renderItem={thread => <ThreadRow thread={thread} />}
        emptyView={filter === 'unread' ? noUnreadView : emptyView}
      />
    </Screen>
  );
}
