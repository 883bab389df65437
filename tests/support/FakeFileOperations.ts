import type { FileOperations } from '../../src/services/native/TemporaryDirectory';

/** An in-memory stand-in for the `fs` of react-native-blob-util. Directories are implicit. */
export class FakeFileOperations implements FileOperations {
  readonly contentByPath = new Map<string, string>();

  async cp(sourcePath: string, targetPath: string) {
    this.contentByPath.set(targetPath, this.readText(sourcePath));
    return true;
  }

  async exists(path: string) {
    return this.listPaths(path).length > 0;
  }

  async mkdir() {}

  async unlink(path: string) {
    if (!(await this.exists(path))) {
      throw new Error(`Failed to delete '${path}'`);
    }
    this.listPaths(path).forEach(match => this.contentByPath.delete(match));
  }

  async writeFile(path: string, data: string | number[], encoding?: string) {
    const bytes = Buffer.from(
      String(data),
      encoding === 'base64' ? 'base64' : 'utf8',
    );
    this.contentByPath.set(path, bytes.toString());
  }

  readText(path: string): string {
    const content = this.contentByPath.get(path);
    if (content === undefined) {
      throw new Error(`No such file '${path}'`);
    }
    return content;
  }

  private listPaths(prefix: string): string[] {
    return [...this.contentByPath.keys()].filter(path =>
      path.startsWith(prefix),
    );
  }
}
