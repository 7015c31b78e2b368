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
  const sentences = [];
  if (transactionCount > 0) {
    sentences.push(
      `This also deletes its ${formatCount(transactionCount, 'transaction')}. Your other accounts keep their balances.`,
    );
  }
  if (ruleCount > 0)
    sentences.push(`${formatCount(ruleCount, 'recurring transaction')} using this account will be deleted.`);
  return [...sentences, 'This can’t be undone.'].join(' ');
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
