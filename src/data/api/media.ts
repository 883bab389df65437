import { UPLOAD_TIMEOUT_MS } from '../../constants/timing';
import type { ApiClient } from './ApiClient';
import type { UploadedImage } from './generated/types';

/** `onProgress` receives the sent fraction of `body`, from 0 to 1. */
export function uploadImage(
  api: ApiClient,
  body: FormData,
  onProgress: (progress: number) => void,
): Promise<UploadedImage> {
  return api.request('post', '/media', {
    body,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress(Math.min(event.progress ?? 0, 1)),
  });
}
