/** The images of a form, from being picked until they are uploaded. */
import { v4 as generateUuid } from 'uuid';

import type { UploadedImage } from '../../data/api/generated/types';
import type { LocalFile } from '../../services/DeviceServices';

export type FormImage = { key: string; previewUrl: string } & (
  | { status: 'uploading'; file: LocalFile }
  | { status: 'failed'; file: LocalFile; errorMessage: string }
  | { status: 'uploaded'; id: string }
);

export const UPLOAD_PENDING_MESSAGE = 'Wait for the upload to finish.';
export const UPLOAD_FAILED_MESSAGE =
  "Retry or remove the photo that didn't upload.";

export function createPickedImage(file: LocalFile): FormImage {
  return {
    key: generateUuid(),
    previewUrl: file.uri,
    status: 'uploading',
    file,
  };
}

export function createStoredImage(image: UploadedImage): FormImage {
  return {
    key: image.id,
    previewUrl: image.thumbnailUrl,
    status: 'uploaded',
    id: image.id,
  };
}

export function restartFailedUpload(image: FormImage): FormImage {
  return image.status === 'failed' ? { ...image, status: 'uploading' } : image;
}

export function moveImage(
  images: FormImage[],
  image: FormImage,
  targetIndex: number,
): FormImage[] {
  const reordered = images.filter(({ key }) => key !== image.key);
  reordered.splice(targetIndex, 0, image);
  return reordered;
}
