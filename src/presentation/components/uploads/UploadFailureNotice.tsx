import type { FormImage } from '../../../domain/forms/formImages';
import { pluralizeCount } from '../../../domain/text';
import { Button, Notice } from '../common';

interface UploadFailureNoticeProps {
  images: (FormImage | null)[];
  onRetry(): void;
}

/** Renders nothing unless one of `images` has failed. */
export function UploadFailureNotice({
  images,
  onRetry,
}: UploadFailureNoticeProps) {
  const failedImages = images.filter(image => image?.status === 'failed');
  return (
    failedImages[0] && (
      <Notice
        tone="error"
        title={`${pluralizeCount(failedImages.length, 'photo')} didn't upload`}
        message={failedImages[0].errorMessage}
        action={
          <Button
            label="Retry upload"
            variant="link"
            size="small"
            requiresConnection
            onPress={onRetry}
          />
        }
      />
    )
  );
}
