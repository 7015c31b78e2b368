import { Platform } from 'react-native';
import { createDeviceServices } from '../src/createDeviceServices';
import { createDatabaseFile } from '../src/platform/databaseFile';
import type { Services } from '../src/state/Services';
import { createBrowserDatabaseFile } from './browser/createBrowserDatabaseFile';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevBackupServices } from './createDevBackupServices';
import type { DevOptions } from './devOptions';
import { overrideClock, overrideLocale, overrideTextSize } from './deviceOverrides';
import { seedDatabase } from './sample-data/seedDatabase';
import { simulateDatabaseFailures } from './simulateDatabaseFailures';

/** Returns the device's services with the stand-ins that options ask for, after filling a new database. */
export async function createDevServices(options: DevOptions): Promise<Services> {
  const deviceServices = createDeviceServices();
  const isBrowser = Platform.OS === 'web';
  const fileName = `${options.data}${options.currency ?? ''}.db`;
  const services: Services = {
    ...deviceServices,
    ...(isBrowser && createBrowserServices(options)),
    ...createDevBackupServices(options),
    databaseFile: isBrowser ? createBrowserDatabaseFile(fileName) : createDatabaseFile(fileName),
    clock: overrideClock(deviceServices.clock, options),
    locale: overrideLocale(deviceServices.locale, options),
    textSize: overrideTextSize(deviceServices.textSize, options),
  };
  await seedDatabase(services, options);
  return { ...services, databaseFile: simulateDatabaseFailures(services.databaseFile, options.fail) };
}
