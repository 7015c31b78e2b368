import type { Direction } from '../../domain/transaction';
import { forEachBatch, scaleProgress, type ReportProgress } from '../progress';
import { askQuestion, refuseFile, type ReadResult } from '../readResult';
import type { SkipReason, Statement } from '../statement';
import { buildSkippedLine, findAmountFault } from '../values/buildStatementRow';
import { buildCsvAccounts, isVoidRecord } from './buildCsvAccounts';
import type { CsvRecord } from './csvRecords';
import { getRecordCurrency, parseCsvEntry, type CsvEntry, type EntryOptions } from './parseCsvEntry';
import { resolveSigns } from './resolveSigns';

interface RecordOptions extends EntryOptions {
  origin: Statement['origin'];
  positiveDirection: Direction | undefined;
  reportProgress: ReportProgress | undefined;
}

/** Turns records into a statement. Also returns the positiveDirection to remember, if any. */
export async function readCsvRecords(
  records: CsvRecord[],
  options: RecordOptions,
): Promise<{ result: ReadResult; positiveDirection?: Direction }> {
  const { notation, isOwnExport } = options;
  const writtenEntries: CsvEntry[] = [];
  const skips: { record: CsvRecord; reason: SkipReason }[] = [];
  await forEachBatch(records, scaleProgress(options.reportProgress, 0, 2), (batch) => {
    for (const record of batch) {
      const entry = parseCsvEntry(record, options);
      if (typeof entry === 'string') skips.push({ record, reason: entry });
      else writtenEntries.push(entry);
    }
  });
  const foreignRecord = skips.find(({ reason }) => reason === 'other_currency')?.record;
  if (foreignRecord && writtenEntries.length === 0) {
    const fileCurrency = getRecordCurrency(foreignRecord, options.header);
    return { result: refuseFile({ kind: 'other_currency', fileCurrency, ledgerCurrency: options.currencyCode }) };
  }

  const signed = isOwnExport
    ? { entries: writtenEntries, positiveDirection: undefined }
    : resolveSigns(writtenEntries, options.positiveDirection);
  if ('kind' in signed) return { result: askQuestion(signed) };
  const entries: CsvEntry[] = [];
  for (const entry of signed.entries) {
    const reason = findAmountFault(entry.amountMinor, notation.exponent);
    if (reason === null || (reason === 'zero_amount' && isVoidRecord(entry.record))) entries.push(entry);
    else skips.push({ record: entry.record, reason });
  }

  const accounts = await buildCsvAccounts(entries, {
    notation,
    isOwnExport,
    isCard: signed.positiveDirection === 'outflow' && entries[0]?.record.amountRole === 'amount',
    summaryRecords: skips.filter(({ reason }) => reason === 'summary').map(({ record }) => record),
    reportProgress: scaleProgress(options.reportProgress, 1, 2),
  });
  const skippedLines = skips
    .map(({ record: { line }, reason }) => buildSkippedLine(line.lineNumber, line.cells, reason))
    .sort((left, right) => left.lineNumber - right.lineNumber);
  return {
    result: { outcome: 'import', statement: { origin: options.origin, accounts, skippedLines } },
    positiveDirection: signed.positiveDirection,
  };
}
