import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useLockStatus } from '../../state/LockProvider';
import { useServices } from '../../state/ServicesContext';
import { IconTile } from '../../ui/IconTile';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { RowGroup } from '../../ui/RowGroup';
import { ScrollContent } from '../../ui/ScrollContent';
import { SettingsRow } from '../../ui/SettingsRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useBiometricMethod } from '../lock/useBiometricMethod';
import { NoRecoveryNotice } from './NoRecoveryNotice';
import { useLockChange } from './useLockChange';

export function PasscodeOptions({ onChangePin }: { onChangePin: () => void }): ReactNode {
  const { biometrics } = useServices();
  const { isBiometricsEnabled } = useLockStatus();
  const { requestConfirmation } = useDialogs();
  const biometricMethod = useBiometricMethod();
  const saveChange = useLockChange();

  async function removePin(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Turn passcode off?',
      message: 'Anyone who can open this phone will be able to see your records.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) await saveChange({ kind: 'remove_pin' });
  }

  /** Enabling requires one successful prompt, during which iOS asks for the Face ID permission. */
  async function setBiometricsEnabled(isEnabled: boolean): Promise<void> {
    const canSave = !isEnabled || (await biometrics.authenticate().catch(() => false));
    if (canSave) await saveChange({ kind: 'set_biometrics', isEnabled });
  }

  return (
    <ScrollContent>
      <RowGroup inset="smallTile">
        <SwitchRow
          title="Require PIN"
          subtitle="When the app opens, and after a minute away"
          leading={<IconTile icon={Lock} tone="blue" size="small" />}
          isOn
          onChange={() => void removePin()}
        />
        {biometricMethod && (
          <SwitchRow
            title={biometricMethod.label}
            leading={<IconTile icon={biometricMethod.icon} tone="green" size="small" />}
            isOn={isBiometricsEnabled}
            onChange={(isOn) => void setBiometricsEnabled(isOn)}
          />
        )}
        <SettingsRow title="Change PIN" icon={KeyRound} tone="violet" onPress={onChangePin} />
      </RowGroup>
      <NoRecoveryNotice />
    </ScrollContent>
  );
}
