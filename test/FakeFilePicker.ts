import type { FilePicker, PickedFile } from '../src/platform/filePicker';
import { createPickedFile } from './createPickedFile';

export class FakeFilePicker implements FilePicker {
  /** Null simulates a cancelled picker. */
  nextFile: PickedFile | null = null;

  setNextFile(name: string, content: string | Uint8Array) {
    this.nextFile = createPickedFile(name, content);
  }

  async pickFile() {
    return this.nextFile;
  }
}
