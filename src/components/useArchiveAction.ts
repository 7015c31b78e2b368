import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { Account } from '../domain/account';
import { archiveAccount, unarchiveAccount } from '../ledger/accounts/accountCommands';
import { getAccountUsage } from '../ledger/accounts/accountQueries';
import { useFormatter } from '../state/FormatterProvider';
import { useLedgerMutation } from '../state/useLedgerMutation';
import type { SheetAction } from '../ui/overlays/ActionSheet';
import { useDialogs } from '../ui/overlays/DialogProvider';
import { useSnackbar } from '../ui/overlays/SnackbarProvider';

/** Returns the menu action that archives or unarchives account. Archiving offers to pause its rules. */
export function useArchiveAction(account: Account): SheetAction {
  const { requestChoice } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { formatCount } = useFormatter();

  function askToPauseRules(activeRuleCount: number): Promise<boolean | null> {
    return requestChoice({
      title: 'Pause recurring transactions?',
      message: `${account.name} has ${formatCount(activeRuleCount, 'recurring transaction')} that will keep posting unless paused.`,
      buttons: [
        { label: 'Archive and pause', variant: 'primary', value: true },
        { label: 'Archive and keep posting', variant: 'secondary', value: false },
      ],
    });
  }

  const unarchiving = useLedgerMutation(unarchiveAccount);
  const archiving = useLedgerMutation(async (context, accountId: string) => {
    const { activeRuleCount } = await getAccountUsage(context.database, accountId);
    const shouldPauseRules = activeRuleCount > 0 && (await askToPauseRules(activeRuleCount));
    if (shouldPauseRules === null) return;
    await archiveAccount(context, { accountId, shouldPauseRules });
    showSnackbar({ message: `${account.name} archived` });
  });

  if (account.isArchived) {
    return { label: 'Unarchive account', icon: ArchiveRestore, onPress: () => unarchiving.mutate(account.id) };
  }
  return {
    label: 'Archive account',
    description: 'Puts it away and keeps its history',
    icon: Archive,
    onPress: () => archiving.mutate(account.id),
  };
}
