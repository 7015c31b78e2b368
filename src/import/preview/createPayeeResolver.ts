import type { Database } from '../../database/tables';
import { parseImportKey } from '../matching/importKey';
import { getPayeeWords } from '../matching/payeeWords';
import type { StatementRow } from '../statement';

interface KnownPayee {
  payeeName: string;
  categoryId: string | null;
}

export type ResolvePayee = (row: StatementRow) => KnownPayee;

const RECENT_IMPORTED_ROW_COUNT = 1000;
const MAX_PAYEE_WORD_COUNT = 4;
const ACRONYM_PATTERN = /^([^AEIOUY]{2,4}|ACH|ATM|EFT|IRS|POS|USA?)$/;

/** Turns `MONTHLY SERVICE FEE` into `Monthly Service Fee`. Text that has a lower-case letter is unchanged. */
function toTitleCase(text: string): string {
  if (/\p{Ll}/u.test(text)) return text;
  return text.replace(/[\p{L}\p{N}'’]+/gu, (word) =>
    ACRONYM_PATTERN.test(word) || /[\dİ]/.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** Returns each run of consecutive words, joined, longest first. */
function listPhrases(words: readonly string[]): string[] {
  const phrases: string[] = [];
  for (let wordCount = MAX_PAYEE_WORD_COUNT; wordCount > 0; wordCount--) {
    for (let index = 0; index + wordCount <= words.length; index++)
      phrases.push(words.slice(index, index + wordCount).join(''));
  }
  return phrases;
}

/**
 * Returns a function that names the payee of a bank row of accountId: as the user named an earlier row with that
 * description, else the saved payee whose name is in the description, else the description itself.
 */
export async function createPayeeResolver(database: Database, accountId: string): Promise<ResolvePayee> {
  const payees = await database
    .selectFrom('payees')
    .select(['name as payeeName', 'lastCategoryId as categoryId', 'lastKind as kind'])
    .orderBy('recencyRank')
    .execute();
  const importedRows = await database
    .selectFrom('transactions')
    .select(['importKey', 'payeeName', 'categoryId', 'kind', 'checkNumber'])
    .where('accountId', '=', accountId)
    .where('importKey', 'is not', null)
    .orderBy('importKey', 'desc')
    .limit(RECENT_IMPORTED_ROW_COUNT)
    .execute();
  const payeesByPhrase = new Map(payees.map((payee) => [getPayeeWords(payee.payeeName).join(''), payee]));
  // Every check has the same description, whoever it is to.
  const payeesByDescription = new Map(
    importedRows
      .filter((row) => row.checkNumber === null && row.kind !== 'transfer')
      .map((row) => [getPayeeWords(parseImportKey(row.importKey ?? '').payeeName).join(''), row] as const)
      .reverse(),
  );

  return (row) => {
    const words = getPayeeWords(row.payeeName);
    const description = words.join('');
    const knownPayees = [
      description === '' ? undefined : (payeesByDescription.get(description) ?? payeesByPhrase.get(description)),
      ...listPhrases(words).map((phrase) => payeesByPhrase.get(phrase)),
    ];
    const payee = knownPayees.find((known) => known !== undefined && (known.kind !== 'income' || row.amountMinor > 0));
    return payee ?? { payeeName: toTitleCase(row.payeeName), categoryId: null };
  };
}
