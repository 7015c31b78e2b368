import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/platform/filePicker';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (file === undefined) return null;
    return { name: file.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
