import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import {
  type FormImage,
  restartFailedUpload,
} from '../../../domain/forms/formImages';
import { Column, MenuRow, Notice, Sheet } from '../common';

interface ImageActionsSheetProps {
  title: string;
  image: FormImage;
  /** Receives the image with the status "uploading". */
  onRetry(image: FormImage): void;
  onRemove(): void;
  onClose(): void;
  /** More MenuRow actions. */
  children?: ReactNode;
}

export function ImageActionsSheet({
  title,
  image,
  onRetry,
  onRemove,
  onClose,
  children,
}: ImageActionsSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      {image.status === 'failed' && (
        <Notice tone="error" message={image.errorMessage} />
      )}
      <Column>
        {image.status === 'failed' && (
          <MenuRow
            icon={RotateCw}
            title="Upload again"
            requiresConnection
            onPress={() => {
              onRetry(restartFailedUpload(image));
              onClose();
            }}
          />
        )}
        {children}
        <MenuRow
          icon={Trash}
          title="Remove"
          isDestructive
          onPress={() => {
            onRemove();
            onClose();
          }}
        />
      </Column>
    </Sheet>
  );
}
