import { useUnreadCount } from '../../hooks/threads';
import { CountBadge } from '../common';

export function CreatorUnreadBadge() {
  return <CountBadge count={useUnreadCount('creator')} />;
}

export function FanUnreadBadge() {
  return <CountBadge count={useUnreadCount('fan')} />;
}
