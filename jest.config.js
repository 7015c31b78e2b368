const ESM_PACKAGES = [
  '@exodus/bytes',
  'dinero.js',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'fast-check',
  'htmlparser2',
  'kysely',
  'pure-rand',
];
const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];
const ROOTS = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];

const getIgnorePatterns = (transformedPackages) => [
  `/node_modules/(?!(${transformedPackages.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

/** Runs *.test.tsx files, which render components, under the jest-expo preset of platform. */
function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx'],
    // Skia's environment loads CanvasKit, so chart paths are computed by the real library.
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: getIgnorePatterns([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

/** Runs *.test.ts files, which import nothing from React Native. */
const nodeProject = {
  displayName: 'node',
  roots: ROOTS,
  testMatch: ['**/*.test.ts'],
  transform: { '\\.m?[jt]s$': 'babel-jest' },
  transformIgnorePatterns: getIgnorePatterns(ESM_PACKAGES),
};

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
