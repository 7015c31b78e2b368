import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import type { Services } from '../src/state/Services';
import { cancelClicksAfterDrags } from './browser/cancelClicksAfterDrags';
import './browser/coveredScreens.css';
import { loadCanvasKit } from './browser/loadCanvasKit';
import { createDevServices } from './createDevServices';
import { readDevOptions } from './devOptions';

/** The app is imported late, because the browser must load Skia first. */
async function importApp(): Promise<{ App: ComponentType<{ services: Services }> }> {
  if (Platform.OS === 'web') {
    cancelClicksAfterDrags();
    await loadCanvasKit();
  }
  return import('../src/App');
}

const DevApp = lazy(async () => {
  const [{ App }, services] = await Promise.all([importApp(), createDevServices(readDevOptions())]);
  return { default: () => <App services={services} /> };
});

registerRootComponent(() => (
  <Suspense fallback={<ActivityIndicator aria-label="Preparing data" style={{ flex: 1 }} />}>
    <DevApp />
  </Suspense>
));
