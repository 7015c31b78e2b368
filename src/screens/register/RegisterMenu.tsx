import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useArchiveAction } from '../../components/useArchiveAction';
import type { Account } from '../../domain/account';
import { MenuButton } from '../../ui/MenuButton';

export function RegisterMenu({ account }: { account: Account }): ReactNode {
  const navigation = useNavigation();
  const archiveAction = useArchiveAction(account);
  const params = { accountId: account.id };
  const actions = [
    { label: 'Edit account', icon: Pencil, onPress: () => navigation.navigate('AccountForm', params) },
    { label: 'Past statements', icon: FileCheck, onPress: () => navigation.navigate('ReconciliationHistory', params) },
    { label: 'Import a file', icon: Download, onPress: () => navigation.navigate('Import', params) },
    { label: 'Export CSV', icon: Share, onPress: () => navigation.navigate('ExportCsv', params) },
    archiveAction,
  ];
  return <MenuButton title={account.name} actions={actions} />;
}
