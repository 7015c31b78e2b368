import type { Database } from '../../database/tables';
import { foldCase } from '../../domain/text';
import type { TransactionKind } from '../../domain/transaction';
import { parseImportKey } from '../matching/importKey';
import { containsAllWords, getPayeeWords } from '../matching/payeeWords';
import type { StatementRow } from '../statement';

interface KnownPayee {
  payeeName: string;
  categoryId: string | null;
  kind: TransactionKind;
}

type ResolvePayee = (row: StatementRow) => Omit<KnownPayee, 'kind'>;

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
    for (let index = 0; index + wordCount <= words.length; index++) {
      phrases.push(words.slice(index, index + wordCount).join(''));
    }
  }
  return phrases;
}

/** Maps the joined words of each recent bank description that the user has renamed to the payee that they gave it. */
async function getPayeesByDescription(database: Database, accountId: string): Promise<Map<string, KnownPayee>> {
  const importedRows = await database
    .selectFrom('transactions')
    .select(['importKey', 'payeeName', 'categoryId', 'kind', 'checkNumber'])
    .where('accountId', '=', accountId)
    .where('importKey', 'is not', null)
    .orderBy('importKey', 'desc')
    .limit(RECENT_IMPORTED_ROW_COUNT)
    .execute();
  const payeesByDescription = new Map<string, KnownPayee>();
  for (const row of importedRows.reverse()) {
    const description = parseImportKey(row.importKey ?? '').payeeName;
    // Every check has the same description, whoever it is to.
    if (row.checkNumber !== null || row.kind === 'transfer' || foldCase(row.payeeName) === description) continue;
    payeesByDescription.set(getPayeeWords(description).join(''), row);
  }
  return payeesByDescription;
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
  const savedPayees = payees.map((payee) => ({ ...payee, words: getPayeeWords(payee.payeeName) }));
  const payeesByPhrase = new Map(savedPayees.map((payee) => [payee.words.join(''), payee]));
  const payeesByFirstWord = Map.groupBy(savedPayees, (payee) => payee.words[0]);
  const payeesByDescription = await getPayeesByDescription(database, accountId);

  /** Best first. */
  function* listKnownPayees(words: string[]): Generator<KnownPayee | undefined> {
    if (words.length === 0) return;
    yield payeesByDescription.get(words.join(''));
    for (const phrase of listPhrases(words)) yield payeesByPhrase.get(phrase);
    yield payeesByFirstWord.get(words[0])?.findLast((payee) => containsAllWords(words, payee.words));
  }

  return (row) => {
    for (const payee of listKnownPayees(getPayeeWords(row.payeeName))) {
      if (payee && (payee.kind !== 'income' || row.amountMinor > 0)) return payee;
    }
    return { payeeName: toTitleCase(row.payeeName), categoryId: null };
  };
}
