import type { Database } from '../database/tables';
import type { LedgerContext } from '../ledger/LedgerContext';
import { getSettings } from '../ledger/settings';
import type { PickedFile } from '../platform/filePicker';
import { parseCsvMapping, type CsvLayout, type CsvMapping, type ReadAnswers } from './csvMapping';
import { buildImportPreview } from './preview/buildImportPreview';
import type { AccountChoice } from './preview/destinations';
import type { ImportPreview } from './preview/importPreview';
import { scaleProgress, type ReportProgress } from './progress';
import type { Question, Refusal } from './readResult';
import { readStatement } from './readStatement';
import type { StatementAccount } from './statement';

/** A file and all that the user has said about it so far. */
export interface ImportRequest {
  file: PickedFile;
  answers: ReadAnswers;
  /** One per account of the file. With any other length, the user is asked. */
  choices: readonly AccountChoice[];
}

export interface FileAccount extends Pick<StatementAccount, 'name' | 'type'> {
  /** Null until the file's questions are answered. */
  rowCount: number | null;
}

export type ImportStep = (
  | { kind: 'refusal'; refusal: Refusal }
  | { kind: 'accounts'; fileAccounts: FileAccount[] }
  | { kind: 'question'; question: Question }
  | { kind: 'review'; preview: ImportPreview }
) & { csvLayout?: CsvLayout };

/**
 * Returns the mappings of the chosen accounts. Two banks can share a header and differ in sign, so the mapping of
 * another account applies only to a file that names its accounts.
 */
async function getSavedMappings(database: Database, choices: readonly AccountChoice[]): Promise<CsvMapping[]> {
  const accounts = await database.selectFrom('accounts').select(['id', 'csvMappingJson']).execute();
  return accounts.flatMap(({ id, csvMappingJson }) => {
    const mapping = csvMappingJson === null ? null : parseCsvMapping(csvMappingJson);
    const isChosen = choices.some((choice) => choice.kind === 'existing' && choice.accountId === id);
    return mapping !== null && (isChosen || mapping.hasAccountColumn) ? mapping : [];
  });
}

/** Returns what the user must see next for request. It writes nothing. */
export async function getImportStep(
  context: LedgerContext,
  { file, answers, choices }: ImportRequest,
  reportProgress?: ReportProgress,
): Promise<ImportStep> {
  const { csvLayout, ...result } = await readStatement(file, {
    currency: (await getSettings(context.database)).currency,
    answers,
    savedMappings: await getSavedMappings(context.database, choices),
    reportProgress: scaleProgress(reportProgress, 0, 2),
  });
  if (result.outcome === 'refuse') return { kind: 'refusal', refusal: result.refusal, csvLayout };
  if (result.outcome === 'ask') {
    // The account comes first, because its saved mapping may hold the answer.
    const needsAccount = choices.length === 0 && csvLayout?.mapping.hasAccountColumn === false;
    if (needsAccount) return { kind: 'accounts', fileAccounts: [{ name: null, type: null, rowCount: null }] };
    return { kind: 'question', question: result.question, csvLayout };
  }

  const { statement } = result;
  if (choices.length !== statement.accounts.length) {
    return {
      kind: 'accounts',
      fileAccounts: statement.accounts.map(({ name, type, rows }) => ({ name, type, rowCount: rows.length })),
    };
  }
  const preview = await buildImportPreview(context, {
    statement,
    choices,
    reportProgress: scaleProgress(reportProgress, 1, 2),
  });
  return { kind: 'review', preview, csvLayout };
}
