import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useLockActor, useLockStatus } from '../../state/LockProvider';
import type { DataErasure } from '../../state/useDataErasure';
import { Screen } from '../../ui/Screen';
import { useBackButton } from '../../ui/useBackButton';
import { CurrentPinEntry } from './CurrentPinEntry';
import { EraseDataFooter } from './EraseDataFooter';
import { useBiometricMethod } from './useBiometricMethod';

export function LockScreen({ erasure }: { erasure: DataErasure }): ReactNode {
  const lockActor = useLockActor();
  const { isBiometricsEnabled, canErase } = useLockStatus();
  const biometricMethod = useBiometricMethod();

  // Back would otherwise navigate the hidden app.
  useBackButton(() => undefined);
  // The prompt itself changes the lifecycle state, so it starts once per lock and not on each return to the app.
  useEffect(() => {
    Keyboard.dismiss();
    lockActor.send({ type: 'biometrics.request' });
  }, [lockActor]);

  const biometricKey =
    isBiometricsEnabled && biometricMethod
      ? { ...biometricMethod, onPress: () => lockActor.send({ type: 'biometrics.request' }) }
      : undefined;
  return (
    <Screen>
      <CurrentPinEntry title="Enter your PIN" actionKey={biometricKey} />
      {canErase && <EraseDataFooter erasure={erasure} />}
    </Screen>
  );
}
