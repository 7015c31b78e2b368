import { MAX_ACCOUNT_NAME_LENGTH, type AccountInput, type AccountType } from '../../domain/account';
import { getMaxAmountMinor, sumAmounts } from '../../domain/money';
import { sortByDate } from '../../domain/sortByDate';
import { compareText, foldCase, normalizeName, truncateText } from '../../domain/text';
import { isNewestFirst } from '../csv/runningBalance';
import type { ClosingBalance, StatementAccount, StatementRow } from '../statement';

/** Where the user sends one account of a file. */
export type AccountChoice = { kind: 'existing'; accountId: string } | { kind: 'new' } | { kind: 'skip' };

export interface Destination {
  account: AccountInput;
  isNew: boolean;
  /** Oldest first. */
  rows: StatementRow[];
  closingBalance: ClosingBalance | null;
}

interface DestinationOptions {
  accounts: readonly AccountInput[];
  exponent: number;
  generateId: () => string;
}

const TYPE_NAMES: Record<AccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
  credit_card: 'Card',
  loan: 'Loan',
  cash: 'Cash',
  other: 'Account',
};
const TYPE_PATTERNS: [AccountType, RegExp][] = [
  ['savings', /saving/i],
  ['credit_card', /card\b|\bvisa\b/i],
  ['loan', /loan|mortgage/i],
  ['cash', /^cash$|wallet/i],
];
/** Leaves room for a suffix that makes a name unique. */
const SUFFIX_LENGTH = 4;

/** Returns the name and type of the account that source would create. The name differs from all of existingNames. */
function describeNewAccount(
  source: Pick<StatementAccount, 'name' | 'type'>,
  existingNames: readonly string[],
): Pick<AccountInput, 'name' | 'type'> {
  const sourceName = normalizeName(source.name ?? '');
  const type = source.type ?? TYPE_PATTERNS.find(([, pattern]) => pattern.test(sourceName))?.[0] ?? 'checking';
  const isAccountNumber = !/\p{L}/u.test(sourceName) || /\d{5}|x{4}/i.test(sourceName);
  const baseName = isAccountNumber
    ? `${TYPE_NAMES[type]} ${sourceName.replace(/\D/g, '').slice(-4)}`.trim()
    : sourceName;
  const existingKeys = new Set(existingNames.map(foldCase));
  let name = truncateText(baseName, MAX_ACCOUNT_NAME_LENGTH);
  for (let suffix = 2; existingKeys.has(foldCase(name)); suffix++) {
    name = `${truncateText(baseName, MAX_ACCOUNT_NAME_LENGTH - SUFFIX_LENGTH)} ${suffix}`;
  }
  return { name, type };
}

/** Returns the one of accounts that has the name of source, or that an earlier import created from it. */
export function findAccountByName(
  source: Pick<StatementAccount, 'name' | 'type'>,
  accounts: readonly AccountInput[],
): AccountInput | undefined {
  if (source.name === null) return undefined;
  const nameKeys = [source.name, describeNewAccount(source, []).name].map(foldCase);
  return accounts.find((account) => nameKeys.includes(foldCase(account.name)));
}

/** Reverses a newest-first file before sorting, so that the rows of one day keep their real order. */
function sortRows(rows: StatementRow[]): StatementRow[] {
  return sortByDate(isNewestFirst(rows) ? rows.toReversed() : rows);
}

/** Without a stated opening balance, returns the one that leads to the closing balance. */
function computeOpeningBalanceMinor({ openingBalanceMinor, closingBalance, rows }: StatementAccount): number {
  if (openingBalanceMinor !== null || closingBalance === null) return openingBalanceMinor ?? 0;
  const statementRows = rows.filter((row) => row.date <= closingBalance.statementDate);
  return closingBalance.statementBalanceMinor - sumAmounts(statementRows.map((row) => row.amountMinor));
}

function createAccount(source: StatementAccount, existingNames: string[], options: DestinationOptions): AccountInput {
  const balanceMinor = computeOpeningBalanceMinor(source);
  return {
    ...describeNewAccount(source, existingNames),
    id: options.generateId(),
    openingBalanceMinor: Math.abs(balanceMinor) <= getMaxAmountMinor(options.exponent) ? balanceMinor : 0,
    openingDate: source.rows.map((row) => row.date).reduce((earliest, date) => (date < earliest ? date : earliest)),
  };
}

/** Applies choices, one per source. Sources that go to the same account become one destination. */
export function resolveDestinations(
  sources: readonly StatementAccount[],
  choices: readonly AccountChoice[],
  options: DestinationOptions,
): Destination[] {
  const sourcesByAccount = new Map<AccountInput, StatementAccount[]>();
  for (const [index, source] of sources.entries()) {
    const choice = choices[index];
    if (choice === undefined || choice.kind === 'skip') continue;
    const existingNames = [...options.accounts, ...sourcesByAccount.keys()].map(({ name }) => name);
    const account =
      choice.kind === 'new'
        ? createAccount(source, existingNames, options)
        : options.accounts.find(({ id }) => id === choice.accountId);
    if (account === undefined) {
      throw new Error(`choices[${index}] must name an existing account, received ${JSON.stringify(choice)}`);
    }
    sourcesByAccount.set(account, [...(sourcesByAccount.get(account) ?? []), source]);
  }
  return [...sourcesByAccount].map(([account, accountSources]) => {
    const closingBalances = accountSources
      .flatMap((source) => source.closingBalance ?? [])
      .sort((left, right) => compareText(left.statementDate, right.statementDate));
    const rows = accountSources.flatMap((source) => sortRows(source.rows));
    return {
      account,
      isNew: !options.accounts.includes(account),
      rows: accountSources.length > 1 ? sortByDate(rows) : rows,
      closingBalance: closingBalances.at(-1) ?? null,
    };
  });
}
