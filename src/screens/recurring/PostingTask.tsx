import { useState, type ReactNode } from 'react';
import { getSignedAmountMinor } from '../../domain/transaction';
import type { ScheduledOccurrence } from '../../ledger/rules/getScheduledOccurrences';
import { postDueOccurrences } from '../../ledger/rules/posting';
import { hasDueRule } from '../../ledger/rules/ruleQueries';
import { useFormatter, type Formatter } from '../../state/FormatterProvider';
import { useLedger } from '../../state/SessionContext';
import { useForegroundEffect } from '../../state/useForegroundEffect';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { PostedSheet } from './PostedSheet';

function describePosting(occurrences: readonly ScheduledOccurrence[], formatter: Formatter): string {
  const onlyRule = occurrences.length === 1 ? occurrences[0]?.rule : undefined;
  if (onlyRule === undefined) return `Added ${formatter.formatCount(occurrences.length, 'recurring transaction')}`;
  if (onlyRule.kind === 'transfer') {
    return `Added a recurring transfer of ${formatter.formatMoney(onlyRule.amountMinor)}`;
  }
  return `Added ${onlyRule.payeeName}, ${formatter.formatSignedMoney(getSignedAmountMinor(onlyRule))}`;
}

/** Posts due occurrences at launch, on each return to the foreground and at midnight, and tells the user. */
export function PostingTask(): ReactNode {
  const { database, clock } = useLedger();
  const formatter = useFormatter();
  const { showSnackbar } = useSnackbar();
  const [viewedOccurrences, setViewedOccurrences] = useState<ScheduledOccurrence[] | null>(null);

  const posting = useLedgerMutation(postDueOccurrences, {
    onError: reportFailure,
    onSuccess(occurrences) {
      if (occurrences.length === 0) return;
      showSnackbar({
        message: describePosting(occurrences, formatter),
        action: { label: 'View', onPress: () => setViewedOccurrences(occurrences) },
      });
    },
  });

  function reportFailure(): void {
    showSnackbar({
      message: 'Couldn’t add recurring transactions',
      action: { label: 'Retry', onPress: startPosting },
    });
  }

  /** Reads first, because a mutation refreshes every query even if it posts nothing. */
  function startPosting(): void {
    hasDueRule(database, clock.getToday()).then((isDue) => {
      if (isDue) posting.mutate(undefined);
    }, reportFailure);
  }

  useForegroundEffect(startPosting);

  return (
    viewedOccurrences && <PostedSheet occurrences={viewedOccurrences} onClose={() => setViewedOccurrences(null)} />
  );
}
