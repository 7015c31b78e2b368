import type { FilePicker, PickedFile } from '../src/platform/filePicker';

export class FakeFilePicker implements FilePicker {
  /** Null simulates a cancelled picker. */
  nextFile: PickedFile | null = null;

  setNextFile(name: string, content: string | Uint8Array) {
    const bytes = typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content;
    this.nextFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
  }

  async pickFile() {
    return this.nextFile;
  }
}
