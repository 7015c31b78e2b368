import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Account } from '../../domain/account';
import { deleteAccount } from '../../ledger/accounts/accountCommands';
import type { AccountUsage } from '../../ledger/accounts/accountQueries';
import { useFormatter, type Formatter } from '../../state/FormatterProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/overlays/DialogProvider';

interface DeleteAccountButtonProps {
  account: Account;
  usage: AccountUsage;
  onDeleted: () => void;
}

function describeDeletion({ transactionCount, ruleCount }: AccountUsage, { formatCount }: Formatter): string {
  const deletedRecords = [];
  if (transactionCount > 0) deletedRecords.push(formatCount(transactionCount, 'transaction'));
  if (ruleCount > 0) deletedRecords.push(formatCount(ruleCount, 'recurring transaction'));
  if (deletedRecords.length === 0) return 'This can’t be undone.';
  return `This also deletes its ${deletedRecords.join(' and ')}, and can’t be undone. Your other accounts keep their balances.`;
}

export function DeleteAccountButton({ account, usage, onDeleted }: DeleteAccountButtonProps): ReactNode {
  const formatter = useFormatter();
  const { requestConfirmation } = useDialogs();
  const deletion = useLedgerMutation(deleteAccount, { onSuccess: onDeleted });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${account.name}?`,
      message: describeDeletion(usage, formatter),
      requiredText: usage.transactionCount > 0 ? account.name : undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(account.id);
  }

  return (
    <Button
      label="Delete account"
      icon={Trash}
      variant="destructive"
      isBusy={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
