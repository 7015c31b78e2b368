import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { setAutomaticBackupMode } from '../../backup/backupState';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { IconTile } from '../../ui/IconTile';
import { SwitchRow } from '../../ui/SwitchRow';

export function AutomaticBackupRow({ isOn }: { isOn: boolean }): ReactNode {
  const { mutate: changeMode } = useLedgerMutation(setAutomaticBackupMode);
  return (
    <SwitchRow
      title="Daily backup"
      subtitle="When you open the app"
      leading={<IconTile icon={RefreshCw} tone="green" />}
      isOn={isOn}
      onChange={(shouldTurnOn) => changeMode(shouldTurnOn ? 'on' : 'off')}
    />
  );
}
