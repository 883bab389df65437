import type { Thread } from '../../../domain/threads';
import { AccentThemeProvider } from '../../theme';
import { Avatar } from '../common';

interface CounterpartAvatarProps {
  counterpart: Thread['counterpart'];
  size?: number;
}

export function CounterpartAvatar({
  counterpart,
  size,
}: CounterpartAvatarProps) {
  const shop = counterpart.type === 'shop' ? counterpart : undefined;
  return (
    <AccentThemeProvider accentColor={shop?.accentColor}>
      <Avatar
        name={counterpart.displayName}
        url={shop?.avatarUrl}
        size={size}
      />
    </AccentThemeProvider>
  );
}
