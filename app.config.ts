import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

export default {
  name: 'Check Register',
  slug: 'check-register',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
} satisfies ExpoConfig;
