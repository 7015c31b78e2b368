import Papa from 'papaparse';
import { runReadTransaction } from '../database/runReadTransaction';
import type { Database } from '../database/tables';
import { toDecimalText } from '../domain/money';
import { getAccountNamesById } from '../ledger/accounts/accountQueries';
import { getCategories } from '../ledger/categories/getCategories';
import { getSettings } from '../ledger/settings';
import { getExportRows, type ExportFilter } from './exportRows';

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

/** Returns the rows that match filter as RFC 4180 text, oldest first, after a header line. */
export function createCsvExport(database: Database, filter: ExportFilter): Promise<string> {
  return runReadTransaction(database, async (snapshot) => {
    const { currency } = await getSettings(snapshot);
    const accountNamesById = await getAccountNamesById(snapshot);
    const categoryPathsById = await getCategoryPathsById(snapshot);
    const records = (await getExportRows(snapshot, filter)).map((row) => [
      row.date,
      escapeFormula(accountNamesById.get(row.accountId)),
      row.kind,
      row.checkNumber,
      escapeFormula(row.payeeName),
      escapeFormula(categoryPathsById.get(row.categoryId)),
      escapeFormula(row.memo),
      toDecimalText(row.signedAmountMinor, currency),
      row.status,
    ]);
    return BYTE_ORDER_MARK + Papa.unparse([CSV_HEADER, ...records], { newline: LINE_END }) + LINE_END;
  });
}
