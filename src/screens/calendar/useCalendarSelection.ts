import { CommonActions, useNavigation } from '@react-navigation/native';
import type { IsoDate } from '../../domain/dates';
import { useToday } from '../../state/TodayProvider';
import { useAccount } from '../../state/useAccounts';

/** The selection is kept in route params, so that the tab bar can start a transaction from it. */
export interface CalendarParams {
  /** Absent for today. */
  date: IsoDate;
  /** Absent for all accounts. */
  accountId: string;
}

interface CalendarSelection {
  date: IsoDate;
  /** Null for all accounts, also once the selected account has been deleted. */
  accountId: string | null;
  selectDate: (date: IsoDate) => void;
  selectAccount: (accountId: string | null) => void;
}

export function useCalendarSelection(params: Partial<CalendarParams> | undefined): CalendarSelection {
  const navigation = useNavigation();
  const today = useToday();
  const account = useAccount(params?.accountId ?? null);

  function selectDate(date: IsoDate): void {
    navigation.dispatch(CommonActions.setParams({ date: date === today ? undefined : date }));
  }

  function selectAccount(accountId: string | null): void {
    navigation.dispatch(CommonActions.setParams({ accountId: accountId ?? undefined }));
  }

  return { date: params?.date ?? today, accountId: account?.id ?? null, selectDate, selectAccount };
}
