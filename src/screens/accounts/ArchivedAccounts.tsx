import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import type { Account } from '../../domain/account';
import { useFormatter } from '../../state/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { AccountRow } from './AccountRow';

export function ArchivedAccounts({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const { formatCount } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (accounts.length === 0) return null;
  return (
    <RowGroup inset="tile">
      <ListRow
        title="Archived"
        subtitle={`${formatCount(accounts.length, 'account')}, counted in your totals`}
        leading={<IconTile icon={Archive} tone="slate" />}
        accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="outline" size={18} />}
        accessibilityLabel={isExpanded ? 'Hide archived accounts' : 'Show archived accounts'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && accounts.map((account) => <AccountRow key={account.id} account={account} canReorder={false} />)}
    </RowGroup>
  );
}
