import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { App } from '../src/App';
import { cancelClicksAfterDrags } from './browser/cancelClicksAfterDrags';
import './browser/coveredScreens.css';
import { loadCanvasKit } from './browser/loadCanvasKit';
import { createDevServices } from './createDevServices';
import { readDevOptions } from './devOptions';

async function prepareBrowser(): Promise<void> {
  cancelClicksAfterDrags();
  await loadCanvasKit();
}

// Metro evaluates a module on first use, so Skia starts only after the browser has loaded CanvasKit.
const DevApp = lazy(async () => {
  const [services] = await Promise.all([
    createDevServices(readDevOptions()),
    Platform.OS === 'web' && prepareBrowser(),
  ]);
  return { default: () => <App services={services} /> };
});

registerRootComponent(() => (
  <Suspense fallback={<ActivityIndicator aria-label="Preparing data" style={{ flex: 1 }} />}>
    <DevApp />
  </Suspense>
));
