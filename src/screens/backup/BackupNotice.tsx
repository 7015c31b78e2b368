import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { dismissBackupNotice, getBackupState, getOverdueDayCount } from '../../backup/backupState';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { useToday } from '../../state/TodayProvider';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Notice } from '../../ui/Notice';
import { useBackupMutation } from './useBackupMutation';

export function BackupNotice(): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatCount } = useFormatter();
  const { data: dayCount = null } = useLedgerQuery(['backup', 'overdueDayCount', useToday()], async (database) =>
    getOverdueDayCount(await getBackupState(database), clock),
  );
  const dismissal = useBackupMutation(dismissBackupNotice);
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
