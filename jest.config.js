/** Name prefixes of packages that are published as ES modules and need no Babel plugin. */
const ESBUILD_PACKAGES = [
  '@react-navigation',
  '@shopify',
  'dinero.js',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'ensure-string',
  'entities',
  'fast-check',
  'htmlparser2',
  'kysely',
  'lucide-react-native',
  'pure-rand',
  'standard-navigation',
];
/** Name prefixes of packages that contain Flow types, worklets or values that babel-preset-expo inlines. */
const BABEL_PACKAGES = ['@expo', '@react-native', 'expo', 'react-native'];

const ESBUILD_TRANSFORM = {
  [`/node_modules/(${ESBUILD_PACKAGES.join('|')}).*\\.m?js$`]: '<rootDir>/test/esbuildTransformer.js',
};

const baseProject = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!${[...ESBUILD_PACKAGES, ...BABEL_PACKAGES].join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    // Already CommonJS.
    '/node_modules/react-native-(screens|svg)/lib/commonjs/',
  ],
};

/** Runs *.test.ts files, which import nothing from React Native. */
const nodeProject = {
  ...baseProject,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { ...ESBUILD_TRANSFORM, '\\.[jt]s$': 'babel-jest' },
};

/** Runs *.test.tsx files, which render components, under the jest-expo preset of platform. */
function createPhoneProject(platform) {
  // As in a build, React Compiler runs on this project's source.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/PhoneEnvironment.js',
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts'],
    transform: { ...ESBUILD_TRANSFORM, '^(?!.*/node_modules/).*\\.tsx?$': ['babel-jest', { caller }] },
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
  // Node needs more than the default of 500 ms to dispose of the heap of a worker that ran whole-app tests.
  workerGracefulExitTimeout: 10_000,
  workerIdleMemoryLimit: '1500MB',
};
