import type { FileSharing, SharedFile } from '../src/platform/fileSharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];
  shouldFail = false;

  async shareFile(file: SharedFile) {
    if (this.shouldFail) throw new Error(`simulated share failure for file ${file.name}`);
    this.sharedFiles.push(file);
  }
}
