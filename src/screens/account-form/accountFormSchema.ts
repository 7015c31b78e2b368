import { z } from 'zod';
import { ACCOUNT_TYPES, MAX_ACCOUNT_NAME_LENGTH, type AccountInput } from '../../domain/account';
import {
  convertPrintedBalance,
  createBalanceSchema,
  toBalanceEntry,
  type BalanceEntry,
} from '../../domain/balanceEntry';
import type { IsoDate } from '../../domain/dates';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import { foldCase, normalizeName } from '../../domain/text';

interface AccountFormValues extends Pick<AccountInput, 'name' | 'type' | 'openingDate'> {
  openingBalance: BalanceEntry;
}

export function getAccountFormValues(
  account: AccountInput | undefined,
  today: IsoDate,
  formatter: MoneyFormatter,
): AccountFormValues {
  if (account === undefined) {
    return { name: '', type: 'checking', openingDate: today, openingBalance: { text: '', isNegative: false } };
  }
  const { name, type, openingDate } = account;
  return { name, type, openingDate, openingBalance: toBalanceEntry(account.openingBalanceMinor, type, formatter) };
}

/** Names must be unique, because transfers and the CSV export identify an account by name. */
export function createAccountFormSchema(
  accountId: string,
  accounts: readonly AccountInput[],
  formatter: MoneyFormatter,
): z.ZodType<AccountInput, AccountFormValues> {
  const otherNameKeys = accounts.filter(({ id }) => id !== accountId).map(({ name }) => foldCase(name));
  return z
    .object({
      name: z
        .string()
        .overwrite(normalizeName)
        .min(1, 'Enter a name for this account.')
        .max(MAX_ACCOUNT_NAME_LENGTH, `Use ${MAX_ACCOUNT_NAME_LENGTH} characters or fewer.`)
        .refine((name) => !otherNameKeys.includes(foldCase(name)), 'You already have an account with this name.'),
      type: z.enum(ACCOUNT_TYPES),
      openingDate: z.string(),
      openingBalance: createBalanceSchema(formatter),
    })
    .transform(({ openingBalance, ...fields }) => ({
      ...fields,
      id: accountId,
      openingBalanceMinor: convertPrintedBalance(openingBalance, fields.type),
    }));
}
