import type { Category } from '../../domain/category';
import { foldCase } from '../../domain/text';
import type { TransactionKind } from '../../domain/transaction';
import { buildTransactionRecords, type RecordEnvironment } from '../../ledger/transactions/buildTransactionRecords';
import type { TransactionRecord } from '../../ledger/transactions/transactionRecords';
import { buildImportKey } from '../matching/importKey';
import type { ImportPreview, PreviewRow } from '../preview/importPreview';
import type { StatementRow } from '../statement';

/** Money in with an expense category is a refund. */
function getKind({ kind, amountMinor }: StatementRow, category: Category | undefined): TransactionKind {
  if (kind === 'transfer') return kind;
  return amountMinor > 0 ? (category?.kind ?? kind ?? 'income') : 'expense';
}

/** Returns the category id of the split part with the highest amountMinor, or null if row is not split. */
function getLargestPartCategoryId({ source, splitCategoryIds }: PreviewRow): string | null {
  const amountsMinor = source.splits.map((part) => part.amountMinor);
  return splitCategoryIds[amountsMinor.indexOf(Math.max(...amountsMinor))] ?? null;
}

/** Returns the register row for row. A transfer is returned unlinked. */
export function buildImportedRecord(
  row: PreviewRow,
  categoryId: string | null,
  categoriesById: ImportPreview['categoriesById'],
  environment: RecordEnvironment,
): TransactionRecord {
  const { source, payeeName } = row;
  const category = categoriesById.get(categoryId);
  const kind = getKind(source, category ?? categoriesById.get(getLargestPartCategoryId(row)));
  const isRenamed = payeeName !== source.payeeName && foldCase(payeeName) !== foldCase(source.payeeName);
  const [record] = buildTransactionRecords(
    {
      id: environment.generateId(),
      accountId: row.accountId,
      peerAccountId: null,
      kind,
      direction: source.amountMinor > 0 ? 'inflow' : 'outflow',
      amountMinor: Math.abs(source.amountMinor),
      date: source.date,
      payeeName,
      categoryId: category?.kind === kind ? category.id : null,
      splits: source.splits.map((part, partIndex) => ({
        categoryId: row.splitCategoryIds[partIndex] ?? null,
        amountMinor: part.amountMinor * Math.sign(source.amountMinor),
        memo: part.memo,
      })),
      checkNumber: source.checkNumber,
      memo: source.memo ?? (isRenamed ? source.payeeName : null),
      isVoid: source.status === 'void',
    },
    environment,
  );
  return { ...record, status: source.status, importKey: buildImportKey(source) };
}
