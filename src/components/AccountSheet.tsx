import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormatter } from '../state/FormatterProvider';
import { useAccounts } from '../state/useAccounts';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { OptionSheet, type SheetOption } from '../ui/overlays/OptionSheet';
import { ACCOUNT_APPEARANCES } from './accountAppearance';

function useAccountOptions(): SheetOption<string>[] {
  const { data: accounts = [] } = useAccounts();
  const { formatMoney } = useFormatter();
  return accounts
    .filter((account) => !account.isArchived)
    .map((account) => ({
      value: account.id,
      title: account.name,
      subtitle: formatMoney(account.balanceMinor),
      leading: <IconTile {...ACCOUNT_APPEARANCES[account.type]} />,
    }));
}

interface AccountSheetProps {
  title: string;
  value: string | null;
  excludedAccountId?: string | null;
  onChange: (accountId: string) => void;
  onClose: () => void;
}

/** Chooses one unarchived account. After "New account" the sheet returns with that account listed. */
export function AccountSheet({ excludedAccountId, ...sheetProps }: AccountSheetProps): ReactNode {
  const navigation = useNavigation();
  const options = useAccountOptions().filter((option) => option.value !== excludedAccountId);
  const footer = (
    <Button label="New account" icon={Plus} variant="plain" onPress={() => navigation.navigate('AccountForm', {})} />
  );
  return <OptionSheet {...sheetProps} options={options} footer={footer} />;
}

interface AccountFilterSheetProps {
  /** Null selects all accounts. */
  value: string | null;
  onChange: (accountId: string | null) => void;
  onClose: () => void;
}

export function AccountFilterSheet(props: AccountFilterSheetProps): ReactNode {
  const allAccountsOption = { value: null, title: 'All accounts', leading: <IconTile icon={Layers} tone="accent" /> };
  return <OptionSheet title="Account" options={[allAccountsOption, ...useAccountOptions()]} {...props} />;
}
