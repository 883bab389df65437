import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { reportError } from '../../../data/api/ApiError';
import type { FormImage } from '../../../domain/forms/formImages';
import type { LocalFile } from '../../../services/DeviceServices';
import { useUploadImage } from '../../hooks/media';
import { radii, spacing, useTheme } from '../../theme';
import { Column, IconCircle } from '../common';

// Shows that a queued upload has been accepted.
const MIN_SHOWN_PROGRESS = 0.08;

interface ImageUploaderProps {
  image: FormImage;
  /** Receives the image with the status "uploaded" or "failed". */
  onSettled(image: FormImage): void;
}

/** Fills its parent with `image`, and uploads it while its status is "uploading". */
export function ImageUploader({ image, onSettled }: ImageUploaderProps) {
  return (
    <Column fill align="center" justify="center">
      <Image
        source={{ uri: image.previewUrl }}
        style={StyleSheet.absoluteFill}
      />
      {image.status === 'failed' && <IconCircle icon={RotateCw} tone="error" />}
      {image.status === 'uploading' && (
        <ActiveUpload
          key={image.key}
          file={image.file}
          onSuccess={id => onSettled({ ...image, status: 'uploaded', id })}
          onError={errorMessage =>
            onSettled({ ...image, status: 'failed', errorMessage })
          }
        />
      )}
    </Column>
  );
}

interface ActiveUploadProps {
  file: LocalFile;
  onSuccess(imageId: string): void;
  onError(message: string): void;
}

/** Uploads `file` when it mounts. Neither callback runs after it has unmounted. */
function ActiveUpload({ file, onSuccess, onError }: ActiveUploadProps) {
  const { colors } = useTheme();
  const [progress, setProgress] = useState(0);
  const uploadImage = useUploadImage(setProgress);
  const startUpload = useEffectEvent(() =>
    uploadImage.mutate(file, {
      onSuccess: image => onSuccess(image.id),
      onError: error => onError(reportError(error)),
    }),
  );
  useEffect(() => startUpload(), []);

  return (
    <View
      role="progressbar"
      aria-label="Uploading"
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.bar,
          {
            backgroundColor: colors.primary,
            width: `${Math.max(progress, MIN_SHOWN_PROGRESS) * 100}%`,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill, height: 6 },
  track: {
    borderRadius: radii.pill,
    bottom: spacing.md,
    left: spacing.md,
    position: 'absolute',
    right: spacing.md,
  },
});
