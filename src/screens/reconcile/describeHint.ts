import type { StatementLabels } from '../../components/statementLabels';
import type { CorrectionHint, Hint } from '../../domain/reconciliation/findHint';
import { reverseDirection } from '../../domain/transaction';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import type { Formatter } from '../../state/FormatterProvider';

const MAX_NAME_LENGTH = 24;

interface HintText {
  title: string;
  message: string;
}

function truncateName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_NAME_LENGTH).join('')}…`;
}

function getRowName({ checkNumber, direction, kind, payeeName }: WorksheetRow): string {
  if (checkNumber !== null && direction === 'outflow') return `Check #${checkNumber}`;
  // The payeeName of a transfer is an account's name. Alone, it would make the amount read as that account's balance.
  return kind === 'transfer' ? `${truncateName(payeeName)} transfer` : truncateName(payeeName);
}

function describeSingleRow(row: WorksheetRow, { formatMoney, formatDate }: Formatter): HintText {
  return {
    title: `${getRowName(row)} is exactly ${formatMoney(row.amountMinor)}`,
    message: `${formatDate(row.date)} · Is it ${row.isChecked ? 'missing from' : 'on'} the statement?`,
  };
}

function describeRowPair([first, second]: [WorksheetRow, WorksheetRow], { formatMoney }: Formatter): HintText {
  const describeRow = (row: WorksheetRow): string => `${getRowName(row)} (${formatMoney(row.amountMinor)})`;
  const title = 'Two items would explain it';
  if (first.isChecked !== second.isChecked) {
    const [checked, unchecked] = first.isChecked ? [first, second] : [second, first];
    return { title, message: `Does your statement list ${describeRow(unchecked)} but not ${describeRow(checked)}?` };
  }
  const relation = first.isChecked ? 'missing from' : 'on';
  return { title, message: `Are ${describeRow(first)} and ${describeRow(second)} ${relation} your statement?` };
}

function describeCorrection(
  { kind, rows: [row], correctedMinor }: CorrectionHint<WorksheetRow>,
  { nouns }: StatementLabels,
  { formatMoney, formatDate }: Formatter,
): HintText {
  const enteredText = `${formatMoney(row.amountMinor)} on ${formatDate(row.date)}`;
  if (kind === 'reversed_direction') {
    return {
      title: `Is ${getRowName(row)} a ${nouns[reverseDirection(row.direction)]}?`,
      message: `You entered ${enteredText} as a ${nouns[row.direction]}.`,
    };
  }
  return {
    title: `Is ${getRowName(row)} ${formatMoney(Math.abs(correctedMinor))}?`,
    message: `You entered ${enteredText}. Two digits may be swapped.`,
  };
}

export function describeHint(hint: Hint<WorksheetRow>, labels: StatementLabels, formatter: Formatter): HintText {
  if (hint.kind === 'single_row') return describeSingleRow(hint.rows[0], formatter);
  if (hint.kind === 'row_pair') return describeRowPair(hint.rows, formatter);
  return describeCorrection(hint, labels, formatter);
}
