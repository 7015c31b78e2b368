import { z } from 'zod';
import type { AccountInput, AccountType } from '../../domain/account';
import {
  convertPrintedBalance,
  createBalanceSchema,
  toBalanceEntry,
  type BalanceEntry,
} from '../../domain/balanceEntry';
import { addMonths, getMonthRange, type IsoDate } from '../../domain/dates';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import type { Statement } from '../../domain/reconciliation/worksheet';

export type StatementFigures = Omit<Statement, 'accountId'>;

interface StatementFormValues {
  statementDate: IsoDate;
  balance: BalanceEntry;
}

/** Returns the date one month after latestDate, or today if that is earlier. A month end maps to a month end. */
export function getDefaultStatementDate(latestDate: IsoDate | null, today: IsoDate): IsoDate {
  if (latestDate === null) return today;
  const isMonthEnd = latestDate === getMonthRange(latestDate).to;
  const dateInNextMonth = addMonths(latestDate, 1);
  const nextDate = isMonthEnd ? getMonthRange(dateInNextMonth).to : dateInNextMonth;
  return nextDate < today ? nextDate : today;
}

export function getStatementFormValues(
  figures: StatementFigures | null,
  accountType: AccountType,
  defaultDate: IsoDate,
  formatter: MoneyFormatter,
): StatementFormValues {
  if (figures === null) return { statementDate: defaultDate, balance: { text: '', isNegative: false } };
  const { statementDate, statementBalanceMinor } = figures;
  return { statementDate, balance: toBalanceEntry(statementBalanceMinor, accountType, formatter) };
}

export function createStatementFormSchema(
  account: Pick<AccountInput, 'id' | 'type'>,
  formatter: MoneyFormatter,
): z.ZodType<Statement, StatementFormValues> {
  return z
    .object({
      statementDate: z.string(),
      balance: createBalanceSchema(formatter, 'Enter the balance from your statement.'),
    })
    .transform(({ statementDate, balance }) => ({
      accountId: account.id,
      statementDate,
      statementBalanceMinor: convertPrintedBalance(balance, account.type),
    }));
}
