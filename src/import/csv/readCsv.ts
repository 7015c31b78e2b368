import { hasAmountColumn, type ColumnIndexes, type CsvMapping } from '../csvMapping';
import { askQuestion, refuseFile, type ReadOptions, type ReadResult } from '../readResult';
import { MAX_ROW_COUNT } from '../statement';
import { isAmountText } from '../values/parseAmount';
import { isDateText } from '../values/parseDate';
import { resolveNotation } from '../values/resolveNotation';
import { toCsvRecord, type CsvRecord } from './csvRecords';
import { detectColumns } from './detectColumns';
import { parseCsvTable, type CsvTable } from './parseCsvTable';
import { readCsvRecords } from './readCsvRecords';
import { hasMostly, sampleColumns, type ColumnSample } from './sampleColumns';
import { HEADER_PATTERNS, INVESTMENT_HEADER_PATTERNS } from './vocabulary';

/** The header of our own export, with the role of each column. */
const OWN_EXPORT_NAMES = {
  date: 'date',
  account: 'account',
  direction: 'kind',
  checkNumber: 'check number',
  payee: 'payee',
  category: 'category',
  memo: 'memo',
  amount: 'amount',
  status: 'status',
};

interface CsvFile extends CsvTable {
  columns: ColumnSample[];
  indexes: ColumnIndexes;
  hasFinalLineEnd: boolean;
}

function findOwnExportColumns(columns: ColumnSample[]): ColumnIndexes | null {
  const names = columns.map((column) => column.keywords);
  const entries = Object.entries(OWN_EXPORT_NAMES).map(([role, name]) => [role, names.indexOf(name)] as const);
  return entries.every(([, index]) => index !== -1) ? Object.fromEntries(entries) : null;
}

function hasNamedColumnPair(columns: ColumnSample[], indexes: ColumnIndexes): boolean {
  return (['debit', 'credit'] as const).some((role) =>
    columns.some(
      ({ index, keywords }) =>
        index === indexes[role] && HEADER_PATTERNS[role].some((pattern) => pattern.test(keywords)),
    ),
  );
}

function getMedianCellCount(records: CsvRecord[]): number {
  const cellCounts = Uint32Array.from(records, (record) => record.line.cells.length).sort();
  return cellCounts[Math.floor(cellCounts.length / 2)] ?? 0;
}

/** A download that stopped partway ends without a line end, in a transaction that is shorter than all the others. */
function isTruncated(file: CsvFile, datedRecords: CsvRecord[]): boolean {
  const lastLine = file.lines.at(-1);
  if (file.hasFinalLineEnd || lastLine === undefined || datedRecords.length < 2) return false;
  if (lastLine !== datedRecords.at(-1)?.line) return false;
  return datedRecords.every(({ line }) => line === lastLine || line.cells.length > lastLine.cells.length);
}

/** Returns the result of reading file by mapping, and mapping with the settings that the file itself settled. */
async function readWithMapping(
  file: CsvFile,
  mapping: CsvMapping,
  options: ReadOptions,
): Promise<{ result: ReadResult; resolvedMapping?: CsvMapping }> {
  const { columns, indexes } = file;
  if (indexes.date === undefined) return { result: refuseFile({ kind: 'missing_column', role: 'date' }) };
  if (!hasAmountColumn(indexes)) {
    const hasNumbers = columns.some(
      (column) => !Object.values(indexes).includes(column.index) && hasMostly(column, isAmountText),
    );
    return {
      result: hasNumbers ? askQuestion({ kind: 'columns' }) : refuseFile({ kind: 'missing_column', role: 'amount' }),
    };
  }
  const records = file.lines.map((line) => toCsvRecord(line, indexes));
  const datedRecords = records.filter(({ dateText }) => /^\d/.test(dateText) || isDateText(dateText));
  if (datedRecords.length > MAX_ROW_COUNT) return { result: refuseFile({ kind: 'too_many_rows' }) };
  if (isTruncated(file, datedRecords)) return { result: refuseFile({ kind: 'truncated' }) };

  const otherTexts = {
    dates: columns.filter((column) => hasMostly(column, isDateText)).flatMap((column) => column.values),
    amounts: columns.find((column) => column.index === indexes.balance)?.values ?? [],
  };
  const notation = resolveNotation(datedRecords, { ...options, answers: mapping }, otherTexts);
  if ('kind' in notation) return { result: askQuestion(notation) };

  const { result, positiveDirection } = await readCsvRecords(records, {
    notation,
    currencyCode: options.currency.code,
    header: file.header && toCsvRecord(file.header, indexes),
    cellCount: getMedianCellCount(datedRecords),
    isOwnExport: findOwnExportColumns(columns) !== null,
    origin: isRegisterExport(columns, indexes) ? 'register' : 'bank',
    positiveDirection: mapping.positiveDirection ?? (hasNamedColumnPair(columns, indexes) ? 'inflow' : undefined),
    reportProgress: options.reportProgress,
  });
  return { result, resolvedMapping: { ...mapping, ...notation.settings, positiveDirection } };
}

/** A budgeting app exports categories and names its accounts; a bank numbers them. */
function isRegisterExport(columns: ColumnSample[], indexes: ColumnIndexes): boolean {
  const accountColumn = columns.find((column) => column.index === indexes.account);
  if (indexes.category === undefined || accountColumn === undefined) return false;
  return findOwnExportColumns(columns) !== null || hasMostly(accountColumn, (name) => /[^\d\s*.x-]/i.test(name));
}

export async function readCsv(text: string, options: ReadOptions): Promise<ReadResult> {
  const table = parseCsvTable(text);
  if ('kind' in table) return refuseFile(table);
  if (table.lines.length === 0) return refuseFile({ kind: 'no_rows', firstSkippedLine: null });

  const columns = sampleColumns(table);
  if (INVESTMENT_HEADER_PATTERNS.every((pattern) => columns.some(({ keywords }) => pattern.test(keywords)))) {
    return refuseFile({ kind: 'investment' });
  }
  const detected = findOwnExportColumns(columns) ?? detectColumns(columns, options.currency.code);
  const signature = [...columns.map((column) => column.keywords), detected.amount, detected.debit].join('|');
  const answers = {
    ...options.savedMappings?.find((savedMapping) => savedMapping.signature === signature),
    ...options.answers,
  };
  const indexes = answers.columns ?? detected;
  const mapping = { ...answers, signature, hasAccountColumn: indexes.account !== undefined };
  const file = { ...table, columns, indexes, hasFinalLineEnd: text.endsWith('\n') };
  const { result, resolvedMapping = mapping } = await readWithMapping(file, mapping, options);
  const columnSamples = columns.map(({ name, values }) => ({ name, sampleText: values[0] ?? '' }));
  return { ...result, csvLayout: { mapping: resolvedMapping, columns: indexes, columnSamples } };
}
