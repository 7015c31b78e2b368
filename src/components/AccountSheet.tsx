import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormatter } from '../state/FormatterProvider';
import { useAccounts } from '../state/useAccounts';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { OptionSheet, type SheetOption } from '../ui/overlays/OptionSheet';
import { Sheet } from '../ui/overlays/Sheet';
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
  /** The account on the other side of a transfer. */
  excludedAccountId?: string | null;
  onChange: (accountId: string) => void;
  onClose: () => void;
}

/** Chooses one unarchived account. After "New account" the sheet returns with that account listed. */
export function AccountSheet({ excludedAccountId, ...sheetProps }: AccountSheetProps): ReactNode {
  const navigation = useNavigation();
  const options = useAccountOptions().filter((option) => option.value !== excludedAccountId);
  const openAccountForm = (): void => navigation.navigate('AccountForm', {});
  if (options.length === 0 && excludedAccountId !== undefined) {
    return (
      <Sheet title={sheetProps.title} onClose={sheetProps.onClose}>
        <EmptyState
          icon={ArrowLeftRight}
          title="No other account yet"
          message="A transfer moves money between two of your accounts, such as checking and a credit card."
        >
          <Button label="New account" icon={Plus} onPress={openAccountForm} />
        </EmptyState>
      </Sheet>
    );
  }
  const footer = <Button label="New account" icon={Plus} variant="plain" onPress={openAccountForm} />;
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
