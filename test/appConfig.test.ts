import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';
import { PALETTES } from '../src/ui/theme/palettes';

const ROOT_DIRECTORY = join(__dirname, '..');
const RULES_DIRECTORY = join(ROOT_DIRECTORY, 'plugins/android-backup-rules');

/** Returns the Expo config, with the native files that its plugins produce under _internal.modResults. */
function introspectConfig() {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync(process.execPath, cliArguments, { cwd: ROOT_DIRECTORY, env, encoding: 'utf8' }));
}

/** Introspection does not merge the manifests of libraries. */
function getLibraryPermissions() {
  return globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', { cwd: ROOT_DIRECTORY })
    .map((path) => readFileSync(join(ROOT_DIRECTORY, path), 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(([, name]) => name));
}

const getAttributes = (elements) => elements.map((element) => element.$);
const getName = (attributes) => attributes['android:name'];

const config = introspectConfig();
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const [mainActivity] = application.activity;
const metadata = Object.fromEntries(
  getAttributes(application['meta-data']).map((entry) => [getName(entry), entry['android:value']]),
);

test('both platforms use one application id', () => {
  expect(config.ios.bundleIdentifier).toBe('app.checkregister.personal');
  expect(config.android.package).toBe('app.checkregister.personal');
});

test('the application id is a URL scheme, for the OAuth redirect', () => {
  const intentData = getAttributes(mainActivity['intent-filter'].flatMap((filter) => filter.data ?? []));

  expect(intentData).toEqual([{ 'android:scheme': 'app.checkregister.personal' }]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('app.checkregister.personal');
});

test('over-the-air updates are disabled', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(metadata['expo.modules.updates.ENABLED']).toBe('false');
});

test('phones stay in portrait orientation', () => {
  expect(mainActivity.$['android:screenOrientation']).toBe('portrait');
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ]);
});

test.each([
  ['colors', 'paper'],
  ['colorsNight', 'graphite'],
])('the splash background in %s equals the background of theme %s', (resourceName, themeId) => {
  expect(android[resourceName].resources.color).toContainEqual({
    $: { name: 'splashscreen_background' },
    _: PALETTES[themeId].background,
  });
});

describe('iOS', () => {
  test('has no entitlements, and therefore no push notifications', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('has a usage description for Face ID alone', () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(usageDescriptions).toEqual([
      ['NSFaceIDUsageDescription', 'Check Register uses Face ID to unlock your records without your PIN.'],
    ]);
  });
});

describe('Android', () => {
  test('requests only the permissions that the app uses', () => {
    const entries = getAttributes(manifest['uses-permission']);
    const blockedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);
    const declaredNames = new Set([...entries.map(getName), ...getLibraryPermissions()]);

    expect([...declaredNames].filter((name) => !blockedNames.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('does not initialize Firebase', () => {
    expect(config.android.googleServicesFile).toBeUndefined();
    expect(metadata).toMatchObject({
      firebase_messaging_auto_init_enabled: 'false',
      firebase_analytics_collection_enabled: 'false',
    });
  });

  test('references the backup rules', () => {
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('12 and later transfer the database but exclude it from the cloud backup', async () => {
    const document = await XML.readXMLAsync({ path: join(RULES_DIRECTORY, 'xml/data_extraction_rules.xml') });
    const rules = document['data-extraction-rules'];

    expect(getAttributes(rules['cloud-backup'][0].exclude)).toContainEqual({ domain: 'file', path: '.' });
    expect(getAttributes(rules['device-transfer'][0].include)).toEqual([{ domain: 'file', path: 'SQLite' }]);
  });

  test('9 to 11 include the database in a device transfer alone', async () => {
    const document = await XML.readXMLAsync({ path: join(RULES_DIRECTORY, 'xml-v28/backup_rules.xml') });

    expect(getAttributes(document['full-backup-content'].include)).toEqual([
      { domain: 'file', path: 'SQLite', requireFlags: 'deviceToDeviceTransfer' },
    ]);
  });
});
