import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLockStatus } from '../../state/LockProvider';
import type { DataErasure } from '../../state/useDataErasure';
import { HiddenByLockContext } from '../../ui/HiddenByLockContext';
import { OverlayProvider } from '../../ui/overlays/OverlayProvider';
import { ScreenFocusContext } from '../../ui/ScreenFocusContext';
import { AppSwitcherCover } from './AppSwitcherCover';
import { LockScreen } from './LockScreen';
import { UnreadableLockScreen } from './UnreadableLockScreen';

/** Hides children behind the lock screen. They stay mounted, so a form or a pending sign-in survives the lock. */
export function LockGate({ erasure, children }: { erasure: DataErasure; children: ReactNode }): ReactNode {
  const { isLoading, isUnreadable, isLocked, isEnabled, isAppActive } = useLockStatus();
  if (isLoading) return null;
  if (isUnreadable) return <UnreadableLockScreen />;
  return (
    <View style={styles.container}>
      <View collapsable={false} aria-hidden={isLocked} style={[styles.container, isLocked && styles.hidden]}>
        <HiddenByLockContext value={isLocked}>
          <ScreenFocusContext value={!isLocked}>{children}</ScreenFocusContext>
        </HiddenByLockContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <LockScreen erasure={erasure} />
          </OverlayProvider>
        </View>
      )}
      {isEnabled && !isLocked && !isAppActive && <AppSwitcherCover />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // display: none also keeps a hardware keyboard's focus out, but on iOS it would destroy the native screen stack.
  hidden: Platform.OS === 'ios' ? { opacity: 0, pointerEvents: 'none' } : { display: 'none' },
});
