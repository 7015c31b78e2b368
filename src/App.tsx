import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppNavigation } from './navigation/AppNavigation';
import { AutomaticBackupTask } from './screens/backup/AutomaticBackupTask';
import { LockGate } from './screens/lock/LockGate';
import { RatingPromptTask } from './screens/rating/RatingPromptTask';
import { PostingTask } from './screens/recurring/PostingTask';
import { ReminderTask } from './screens/reminder/ReminderTask';
import { NativeAppearanceTask } from './screens/settings/NativeAppearanceTask';
import { DatabaseErrorScreen } from './screens/startup/DatabaseErrorScreen';
import { RenderErrorScreen } from './screens/startup/RenderErrorScreen';
import { AppThemeProvider } from './state/AppThemeProvider';
import { LockProvider } from './state/LockProvider';
import type { Services } from './state/Services';
import { ServicesContext, useServices } from './state/ServicesContext';
import { SessionProvider } from './state/SessionProvider';
import { useDataErasure } from './state/useDataErasure';
import { useSessionState } from './state/useSessionState';
import { OverlayProvider } from './ui/overlays/OverlayProvider';
import { FONT_SOURCES } from './ui/theme/fonts';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppThemeProvider themeId={null}>
              <Startup />
            </AppThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts have loaded and the database has opened or failed to. */
function Startup(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { state, restartSession } = useSessionState(useServices());
  const erasure = useDataErasure(restartSession);
  const isStarting = state.status === 'opening' || (!areFontsLoaded && fontError === null);
  useEffect(() => {
    if (!isStarting) hideSplashScreen();
  }, [isStarting]);

  if (isStarting) return null;
  // LockProvider is above ErrorBoundary, so a render error neither resets the lock nor stops its background timeout.
  return (
    <LockProvider>
      <ErrorBoundary FallbackComponent={RenderErrorScreen}>
        {state.status === 'failed' ? (
          <LockGate erasure={erasure}>
            <OverlayProvider>
              <DatabaseErrorScreen errorKind={state.errorKind} restartSession={restartSession} />
            </OverlayProvider>
          </LockGate>
        ) : (
          <SessionProvider session={state.session}>
            <NativeAppearanceTask />
            <LockGate erasure={erasure}>
              <OverlayProvider>
                <PostingTask />
                <AutomaticBackupTask />
                <ReminderTask />
                <RatingPromptTask />
                <AppNavigation />
              </OverlayProvider>
            </LockGate>
          </SessionProvider>
        )}
      </ErrorBoundary>
    </LockProvider>
  );
}
