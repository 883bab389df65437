import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { useDeviceServices } from '../../runtime/RuntimeContext';
import { Card, MenuRow, Sheet, Typography, useToast } from '../common';

interface MessageMenuSheetProps {
  text: string;
  onClose(): void;
  /** Further menu rows. */
  children: ReactNode;
}

export function MessageMenuSheet({
  text,
  onClose,
  children,
}: MessageMenuSheetProps) {
  const { clipboard } = useDeviceServices();
  const showToast = useToast();

  function copyText() {
    clipboard.copyText(text);
    showToast('Copied');
    onClose();
  }

  return (
    <Sheet title="Message" onClose={onClose}>
      <Typography color="textSecondary" numberOfLines={3}>
        {text}
      </Typography>
      <Card variant="rows">
        <MenuRow
          icon={Copy}
          title="Copy text"
          trailing={false}
          onPress={copyText}
        />
        {children}
      </Card>
    </Sheet>
  );
}
