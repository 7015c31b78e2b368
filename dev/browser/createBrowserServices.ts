import type { Services } from '../../src/state/Services';
import type { DevOptions } from '../devOptions';
import { browserFilePicker } from './browserFilePicker';
import { createBrowserSecureStorage } from './createBrowserSecureStorage';

/** Returns stand-ins for the services that a browser lacks. */
export function createBrowserServices(options: DevOptions): Partial<Services> {
  return {
    filePicker: browserFilePicker,
    secureStorage: createBrowserSecureStorage(options.fail),
  };
}
