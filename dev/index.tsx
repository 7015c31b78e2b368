import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { loadCanvasKit } from './browser/loadCanvasKit';
import { readDevOptions } from './devOptions';

// The app is imported late, because the browser must load Skia first.
const DevApp = lazy(async () => {
  if (Platform.OS === 'web') await loadCanvasKit();
  const { createDevServices } = await import('./createDevServices');
  const { App } = await import('../src/App');
  const services = await createDevServices(readDevOptions());
  return { default: () => <App services={services} /> };
});

registerRootComponent(() => (
  <Suspense fallback={<ActivityIndicator aria-label="Preparing data" style={{ flex: 1 }} />}>
    <DevApp />
  </Suspense>
));
