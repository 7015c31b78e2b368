import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { dismissBackupNotice, getOverdueDayCount } from '../../backup/backupState';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { Notice } from '../../ui/Notice';
import { useBackupState } from './backupQueries';
import { useBackupMutation } from './useBackupMutation';

export function BackupNotice(): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatCount } = useFormatter();
  const { data: state } = useBackupState();
  const dismissal = useBackupMutation(dismissBackupNotice);
  const dayCount = state === undefined ? null : getOverdueDayCount(state, clock);
  if (dayCount === null) return null;
  return (
    <Notice
      icon={CloudAlert}
      tone="warning"
      title="Time for a backup"
      message={`None in the last ${formatCount(dayCount, 'day')}.`}
      action={{ label: 'Back up', onPress: () => navigation.navigate('Backup') }}
      onDismiss={() => dismissal.mutate()}
    />
  );
}
