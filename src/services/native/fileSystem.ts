import type BlobUtil from 'react-native-blob-util';

import { DOWNLOAD_TIMEOUT_MS } from '../../constants/timing';
import type { FileSystem } from '../DeviceServices';
import {
  convertPathToUri,
  convertUriToPath,
  type TemporaryDirectory,
} from './TemporaryDirectory';

export function createFileSystem(
  blobUtil: Pick<typeof BlobUtil, 'config'>,
  temporaryDirectory: TemporaryDirectory,
): FileSystem {
  return {
    async downloadFile({ url, headers, fileName, mimeType }) {
      const path = await temporaryDirectory.createPath(fileName);
      const task = blobUtil.config({ path }).fetch('GET', url, headers);
      // On Android, the library's `timeout` option covers only the connection attempt.
      const timer = setTimeout(() => task.cancel(), DOWNLOAD_TIMEOUT_MS);
      const response = await task.finally(() => clearTimeout(timer));

      const httpStatus = response.info().status;
      if (httpStatus >= 200 && httpStatus < 300) {
        const file = { uri: convertPathToUri(path), fileName, mimeType };
        return { status: 'downloaded', file };
      }
      // A proxy's error page is not JSON.
      const body: unknown = await response.json().catch(() => null);
      await temporaryDirectory.deletePath(path);
      return { status: 'rejected', httpStatus, body };
    },

    deleteFile: file =>
      temporaryDirectory.deletePath(convertUriToPath(file.uri)),

    async createFormData(fieldName, { uri, fileName, mimeType }) {
      const formData = new FormData();
      formData.append(fieldName, { uri, name: fileName, type: mimeType });
      return formData;
    },
  };
}
