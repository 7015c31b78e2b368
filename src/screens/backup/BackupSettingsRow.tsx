import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { getDateInTimeZone } from '../../domain/getDateInTimeZone';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';
import { useBackupState } from './backupQueries';

export function BackupSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatRelativeDate } = useFormatter();
  const { data: state } = useBackupState();
  const rowProps = { title: 'Backup & Restore', onPress: () => navigation.navigate('Backup') };

  function formatBackupDate(timestamp: string | null): string {
    return timestamp === null ? 'Never' : formatRelativeDate(getDateInTimeZone(timestamp, clock.getTimeZone()));
  }

  if (state?.automaticBackupFailureKind) {
    const subtitle = (
      <Text variant="detail" color="expense">
        Daily backup failed
      </Text>
    );
    return <SettingsRow {...rowProps} icon={CloudAlert} tone="expense" subtitle={subtitle} />;
  }
  return (
    <SettingsRow {...rowProps} icon={CloudUpload} tone="green" value={state && formatBackupDate(state.lastBackupAt)} />
  );
}
