import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';

import type { LocalFile } from '../../services/DeviceServices';
import { useApi, useDeviceServices } from '../runtime/RuntimeContext';

/** Downloads a PDF, and deletes it when the component unmounts, because it holds addresses. */
export function useTemporaryPdf(path: string, fileName: string) {
  const api = useApi();
  const { fileSystem } = useDeviceServices();
  const query = useQuery({
    queryKey: ['files', path, useId()],
    queryFn: async ({ signal }) => {
      const file = await api.downloadFile(path, {
        fileName,
        mimeType: 'application/pdf',
      });
      if (signal.aborted) {
        await fileSystem.deleteFile(file);
      }
      return file;
    },
    staleTime: 'static',
    gcTime: 0,
  });

  const file = query.data;
  useEffect(
    () => (file ? () => void fileSystem.deleteFile(file) : undefined),
    [file, fileSystem],
  );

  return query;
}

/** Returns a function that downloads `path`, passes it to the share sheet and deletes it. */
export function useShareDownload(): (
  path: string,
  file: Omit<LocalFile, 'uri'>,
) => Promise<void> {
  const api = useApi();
  const { fileSystem, shareSheet } = useDeviceServices();
  return async (path, fileDetails) => {
    const file = await api.downloadFile(path, fileDetails);
    await shareSheet.shareFile(file).finally(() => fileSystem.deleteFile(file));
  };
}
