import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';
import { useConfirmReconciledChange } from '../../components/useConfirmReconciledChange';
import { getAccountNamesById } from '../../ledger/accounts/accountQueries';
import {
  getRegisterPage,
  type RegisterCursor,
  type RegisterFilter,
  type RegisterPage,
} from '../../ledger/register/getRegisterPage';
import type { RegisterRow } from '../../ledger/register/runningBalances';
import { setTransactionStatus, type StatusChange } from '../../ledger/transactions/transactionCommands';
import { describeWriteFailure } from '../../state/describeWriteFailure';
import { patchQueries } from '../../state/patchQueries';
import { useServices } from '../../state/ServicesContext';
import { useLedger } from '../../state/SessionContext';
import { SESSION_QUERY_NAMES, useLedgerMutation } from '../../state/useLedgerMutation';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { ScreenFocusContext } from '../../ui/ScreenFocusContext';

const QUERY_NAME = 'register';

type RegisterPages = InfiniteData<RegisterPage>;

export function useRegisterPages(accountId: string, filter: RegisterFilter): UseInfiniteQueryResult<RegisterPages> {
  const { database } = useLedger();
  return useInfiniteQuery({
    queryKey: [QUERY_NAME, accountId, filter],
    queryFn: ({ pageParam }: { pageParam: RegisterCursor | null }) =>
      getRegisterPage(database, { accountId, ...filter, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: use(ScreenFocusContext),
  });
}

function applyStatusChange(data: RegisterPages, { transactionId, status }: StatusChange): RegisterPages {
  const pages = data.pages.map((page) => ({
    ...page,
    rows: page.rows.map((row) => (row.id === transactionId ? { ...row, status } : row)),
  }));
  return { ...data, pages };
}

/**
 * Returns a stable function that toggles a row between uncleared and cleared. A reconciled row becomes cleared,
 * after confirmation. A status changes no running balance, so the loaded pages are patched instead of read again.
 */
export function useToggleStatus(): (row: RegisterRow) => void {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const { showAlert } = useDialogs();
  const confirmReconciledChange = useConfirmReconciledChange();
  return useLedgerMutation(
    async (context, row: RegisterRow) => {
      if (row.status === 'reconciled') {
        const accountName = (await getAccountNamesById(context.database)).get(row.accountId) ?? 'this account';
        if (!(await confirmReconciledChange([accountName], 'Mark as not reconciled'))) return;
      }
      const change: StatusChange = {
        transactionId: row.id,
        status: row.status === 'cleared' ? 'uncleared' : 'cleared',
      };
      // The mark changes at once. Any later read waits behind the write, and a failure has the pages read again.
      const write = setTransactionStatus(context, change);
      haptics.playSelection();
      patchQueries<RegisterPages>(queryClient, QUERY_NAME, (data) => applyStatusChange(data, change));
      await write;
    },
    {
      skippedQueryNames: [...SESSION_QUERY_NAMES, QUERY_NAME],
      onError(error) {
        void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
        showAlert(describeWriteFailure(error));
      },
    },
  ).mutate;
}
