import type { FS } from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { LocalFile } from '../DeviceServices';

const FILE_URI_PREFIX = 'file://';
const DATA_URI_PREFIX = /^data:[^,]*,/;

export type FileOperations = Pick<
  FS,
  'cp' | 'exists' | 'mkdir' | 'unlink' | 'writeFile'
>;

/** Holds downloaded and shared files. Construction deletes those that the previous run left. */
export class TemporaryDirectory {
  private readonly pendingCleanup: Promise<void>;

  constructor(
    private readonly fs: FileOperations,
    private readonly rootPath: string,
  ) {
    this.pendingCleanup = this.deletePath(rootPath).catch(console.error);
  }

  /** Returns an unused path that ends in `fileName`, which a receiving app shows. */
  async createPath(fileName: string): Promise<string> {
    await this.pendingCleanup;
    const directoryPath = `${this.rootPath}/${createUuid()}`;
    await this.fs.mkdir(directoryPath);
    // The remaining characters need no escaping in a file URI.
    return `${directoryPath}/${fileName.replace(/[^\w.-]/g, '_')}`;
  }

  /** Returns the file URI of the copy. `file.uri` is a file URI or a base64 data URI. */
  async copyFile({ uri, fileName }: LocalFile): Promise<string> {
    const path = await this.createPath(fileName);
    if (DATA_URI_PREFIX.test(uri)) {
      await this.fs.writeFile(path, uri.replace(DATA_URI_PREFIX, ''), 'base64');
    } else {
      await this.fs.cp(convertUriToPath(uri), path);
    }
    return convertPathToUri(path);
  }

  async deletePath(path: string): Promise<void> {
    // On Android, unlink rejects if `path` is missing.
    if (await this.fs.exists(path)) {
      await this.fs.unlink(path);
    }
  }
}

export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path;
}

export function convertUriToPath(uri: string): string {
  return uri.slice(FILE_URI_PREFIX.length);
}
