import type { FileSharing, SharedFile } from '../src/platform/fileSharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
