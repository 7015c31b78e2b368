import Papa from 'papaparse';
import { runReadTransaction } from '../database/runReadTransaction';
import type { Database } from '../database/tables';
import { toDecimalText } from '../domain/money';
import { getAccountNamesById } from '../ledger/accounts/accountQueries';
import { getCategories } from '../ledger/categories/getCategories';
import { getSettings } from '../ledger/settings';
import { getExportPage, type ExportFilter, type ExportRow } from './exportRows';

const CSV_HEADER = ['Date', 'Account', 'Kind', 'Check Number', 'Payee', 'Category', 'Memo', 'Amount', 'Status'];

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Papa's own escapeFormulae option applies to every column, so it would turn negative amounts into text. */
function escapeFormula(text = ''): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns `Parent:Child` for a subcategory and the name alone for a parent. */
async function getCategoryPathsById(database: Database): Promise<Map<string | null, string>> {
  const categories = await getCategories(database);
  const namesById = new Map(categories.map(({ id, name }) => [id, name]));
  return new Map(
    categories.map(({ id, name, parentId }) => [
      id,
      parentId === null ? name : [namesById.get(parentId), name].join(':'),
    ]),
  );
}

/** Returns a function that gives the cells of a row in the order of CSV_HEADER. */
async function createCellFormatter(database: Database): Promise<(row: ExportRow) => string[]> {
  const { currency } = await getSettings(database);
  const accountNamesById = await getAccountNamesById(database);
  const categoryPathsById = await getCategoryPathsById(database);
  return (row) => [
    row.date,
    escapeFormula(accountNamesById.get(row.accountId)),
    row.kind,
    row.checkNumber ?? '',
    escapeFormula(row.payeeName),
    escapeFormula(categoryPathsById.get(row.categoryId)),
    escapeFormula(row.memo),
    toDecimalText(row.signedAmountMinor, currency),
    row.status,
  ];
}

function formatLines(records: string[][]): string {
  return Papa.unparse(records, { newline: LINE_END }) + LINE_END;
}

/** Returns the rows that match filter as RFC 4180 text, oldest first, after a header line. */
export function createCsvExport(database: Database, filter: ExportFilter): Promise<string> {
  return runReadTransaction(database, async (snapshot) => {
    const formatCells = await createCellFormatter(snapshot);
    const parts = [BYTE_ORDER_MARK, formatLines([CSV_HEADER])];
    let page = await getExportPage(snapshot, filter);
    while (page.length > 0) {
      parts.push(formatLines(page.map(formatCells)));
      page = await getExportPage(snapshot, filter, page.at(-1));
    }
    return parts.join('');
  });
}
