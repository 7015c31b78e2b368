import { insertRows } from '../../database/bulkStatements';
import { toSqlBoolean, type Database, type Tables } from '../../database/tables';
import { assertValidTemplate } from '../../domain/assertValidTemplate';
import { getRuleStatus, type RecurringRule } from '../../domain/recurringRule';
import { normalizeMemo, normalizeName } from '../../domain/text';

type RuleRow = Tables['recurringRules'];

/** A rule whose nextDate is past its endDate is stored as inactive. */
function toProgressColumns(rule: RecurringRule): Pick<RuleRow, 'nextDate' | 'isActive'> {
  return { nextDate: rule.nextDate, isActive: toSqlBoolean(getRuleStatus(rule) === 'active') };
}

function toRuleRow(rule: RecurringRule): RuleRow {
  return {
    id: rule.id,
    accountId: rule.accountId,
    kind: rule.kind,
    direction: rule.direction,
    peerAccountId: rule.peerAccountId,
    payeeName: normalizeName(rule.payeeName),
    categoryId: rule.splits.length > 0 ? null : rule.categoryId,
    amountMinor: rule.amountMinor,
    memo: normalizeMemo(rule.memo),
    frequency: rule.frequency,
    startDate: rule.startDate,
    endDate: rule.endDate,
    anchorDay: rule.anchorDay,
    secondAnchorDay: rule.secondAnchorDay,
    monthlyPattern: rule.monthlyPattern,
    weekendShift: rule.weekendShift,
    ...toProgressColumns(rule),
  };
}

/** Inserts rule with its split parts, or updates it if rule.id exists. Throws if its template is invalid. */
export async function writeRule(database: Database, rule: RecurringRule): Promise<void> {
  assertValidTemplate(rule);
  const { id, ...columns } = toRuleRow(rule);
  await database
    .insertInto('recurringRules')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  await database.deleteFrom('ruleSplits').where('ruleId', '=', id).execute();
  await insertRows(
    database,
    'ruleSplits',
    rule.splits.map((part, partIndex) => ({ ...part, memo: normalizeMemo(part.memo), ruleId: id, partIndex })),
  );
}

/** Stores the nextDate and isActive of rule. */
export async function writeRuleProgress(database: Database, rule: RecurringRule): Promise<void> {
  await database.updateTable('recurringRules').set(toProgressColumns(rule)).where('id', '=', rule.id).execute();
}

/** Marks the row and its transfer peer as an occurrence of ruleId. */
export async function linkTransactionToRule(database: Database, transactionId: string, ruleId: string): Promise<void> {
  await database
    .updateTable('transactions')
    .set({ recurringId: ruleId })
    .where((where) => where.or({ id: transactionId, transferPeerId: transactionId }))
    .execute();
}
