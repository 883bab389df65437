import type { FileSystem } from '../../src/services/DeviceServices';

/** Keeps files in memory as blob URLs. Works in a browser and in Node. */
export const blobFileSystem: FileSystem = {
  async downloadFile({ url, headers, fileName, mimeType }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      return {
        status: 'rejected',
        httpStatus: response.status,
        body: await response.json(),
      };
    }
    return {
      status: 'downloaded',
      file: {
        uri: URL.createObjectURL(await response.blob()),
        fileName,
        mimeType,
      },
    };
  },

  async deleteFile(file) {
    URL.revokeObjectURL(file.uri);
  },

  async createFormData(fieldName, file) {
    const response = await fetch(file.uri);
    const formData = new FormData();
    formData.append(fieldName, await response.blob(), file.fileName);
    return formData;
  },
};
