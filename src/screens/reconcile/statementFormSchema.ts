import { z } from 'zod';
import type { AccountInput, AccountType } from '../../domain/account';
import {
  convertPrintedBalance,
  createBalanceSchema,
  toBalanceEntry,
  type BalanceEntry,
} from '../../domain/balanceEntry';
import type { IsoDate } from '../../domain/dates';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import type { Statement } from '../../domain/reconciliation/worksheet';

export type StatementFigures = Omit<Statement, 'accountId'>;

interface StatementFormValues {
  statementDate: IsoDate;
  balance: BalanceEntry;
}

export function getStatementFormValues(
  figures: StatementFigures | null,
  accountType: AccountType,
  today: IsoDate,
  formatter: MoneyFormatter,
): StatementFormValues {
  if (figures === null) return { statementDate: today, balance: { text: '', isNegative: false } };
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
