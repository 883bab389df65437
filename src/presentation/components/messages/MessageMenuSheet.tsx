import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { useCopyText } from '../../hooks/useCopyText';
import { Card, MenuRow, Sheet, Typography } from '../common';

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
  const copyText = useCopyText();

  function handleCopy() {
    copyText(text, 'Copied');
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
          onPress={handleCopy}
        />
        {children}
      </Card>
    </Sheet>
  );
}
