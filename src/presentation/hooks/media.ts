import { useMutation } from '@tanstack/react-query';

import { uploadImage } from '../../data/api/media';
import type { LocalFile } from '../../services/DeviceServices';
import { useRuntime } from '../runtime/RuntimeContext';

export function useUploadImage(onProgress: (progress: number) => void) {
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: async (file: LocalFile) => {
      const body = await services.fileSystem.createFormData('file', file);
      return uploadImage(api, body, onProgress);
    },
    // Runs uploads serially. In parallel, a slow connection would time all of them out.
    scope: { id: 'imageUploads' },
  });
}
