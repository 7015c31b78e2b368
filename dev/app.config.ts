import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

export default {
  name: 'Check Register (dev)',
  slug: 'check-register-dev',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
  experiments: { reactCompiler: true },
  web: { bundler: 'metro', output: 'single' },
} satisfies ExpoConfig;
