import type { Question, Refusal } from './readResult';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT, type SkippedLine, type SkipReason } from './statement';

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  summary: 'A balance or total, not a transaction',
  pending: 'Still pending at the bank',
  declined: 'Declined or cancelled',
  investment: 'Investment activity',
  other_currency: 'In another currency',
  misaligned_cells: 'Doesn’t line up with the columns',
  missing_date: 'No date',
  invalid_date: 'The date can’t be read',
  missing_amount: 'No amount',
  invalid_amount: 'The amount can’t be read',
  zero_amount: 'The amount is zero',
  amount_too_large: 'The amount is too large',
};

const SHORTER_RANGE_ADVICE = 'Download a shorter date range, and import one part at a time.';

export function describeSkippedLine({ lineNumber, text, reason }: SkippedLine): string {
  return `Line ${lineNumber} (${text}): ${SKIP_REASON_LABELS[reason].toLowerCase()}.`;
}

export function describeQuestion(question: Question): string {
  switch (question.kind) {
    case 'dateOrder':
      return `Which date is ${question.sampleRows[0]?.dateText ?? 'this'}?`;
    case 'decimalMark':
      return `How much is ${question.sampleRows[0]?.amountText ?? 'this'}?`;
    case 'sign':
      return 'Money out or money in?';
    case 'columns':
      return 'Which column has the amount?';
  }
}

export function describeRefusal(refusal: Refusal): { title: string; message: string } {
  switch (refusal.kind) {
    case 'empty':
      return { title: 'This file is empty', message: 'The download may have failed. Download it again.' };
    case 'not_text':
      return {
        title: 'This isn’t a CSV, OFX or QIF file',
        message: 'PDFs, workbooks and web pages can’t be imported. Download or save it as CSV, OFX, QFX or QIF.',
      };
    case 'too_large':
      return { title: `This file is over ${MAX_FILE_MEGABYTES} MB`, message: SHORTER_RANGE_ADVICE };
    case 'too_many_rows':
      return {
        title: `This file has over ${MAX_ROW_COUNT.toLocaleString('en-US')} rows`,
        message: SHORTER_RANGE_ADVICE,
      };
    case 'truncated':
      return {
        title: 'This file is cut off',
        message: 'It ends partway through, so some transactions may be missing. Download it again.',
      };
    case 'investment':
      return {
        title: 'This is an investment file',
        message: 'Trades and holdings don’t fit in a register. Choose a file for a bank account or a card.',
      };
    case 'no_statement':
      return {
        title: 'There is no statement in this file',
        message: `${refusal.bankMessage === null ? '' : `Your bank reported “${refusal.bankMessage}”. `}Download it again.`,
      };
    case 'missing_column':
      return {
        title: `No ${refusal.role}s found`,
        message: `No column of this file has ${refusal.role === 'date' ? 'dates such as 2026-03-31' : 'amounts such as 12.50'}. Each transaction needs a date and an amount.`,
      };
    case 'unclosed_quote':
      return {
        title: 'This file is cut off or damaged',
        message: `A quotation mark on line ${refusal.lineNumber} is never closed. Download the file again.`,
      };
    case 'other_currency':
      return {
        title: 'This file is in another currency',
        message: `Its amounts are in ${refusal.fileCurrency}, and your register is kept in ${refusal.ledgerCurrency}.`,
      };
    case 'no_rows':
      return {
        title: 'No transactions found',
        message: refusal.firstSkippedLine
          ? `Every line was skipped. ${describeSkippedLine(refusal.firstSkippedLine)}`
          : 'This file lists no transactions. Check the date range and download it again.',
      };
  }
}
