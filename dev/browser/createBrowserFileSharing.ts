import type { FileSharing } from '../../src/platform/fileSharing';

/** Downloads the file, because a browser has no share sheet for it. Failure mode: `fileSharing:share`. */
export function createBrowserFileSharing(failures: readonly string[]): FileSharing {
  return {
    shareFile({ name, text }) {
      if (failures.includes('fileSharing:share')) {
        return Promise.reject(new Error('simulated failure fileSharing:share'));
      }
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text]));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve();
    },
  };
}
