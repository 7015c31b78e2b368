import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { BackupState } from '../../backup/backupState';
import { useFormatter, type Formatter } from '../../state/FormatterProvider';
import { StatusHeader, type StatusHeaderProps } from '../../ui/StatusHeader';

function describeStatus(state: BackupState, { formatTimestamp }: Formatter): StatusHeaderProps {
  if (!state.hasAccounts) {
    const message = 'Pick up where your last backup left off.';
    return { icon: CloudDownload, tone: 'accent', title: 'Bring your records back', message };
  }
  if (state.lastBackupAt === null) {
    const message = 'Keep a copy in case this phone is lost.';
    return { icon: ShieldAlert, tone: 'warning', title: 'No backups yet', message };
  }
  const message = `Last backup: ${formatTimestamp(state.lastBackupAt)}`;
  return state.firstPendingChangeAt === null
    ? { icon: ShieldCheck, tone: 'accent', title: 'All backed up', message }
    : { icon: CloudUpload, tone: 'accent', title: 'You have new changes', message };
}

export function BackupStatus({ state }: { state: BackupState }): ReactNode {
  const formatter = useFormatter();
  return <StatusHeader {...describeStatus(state, formatter)} />;
}
