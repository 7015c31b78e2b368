import type { IsoDate } from '../../domain/dates';
import type { ReadAnswers } from '../csvMapping';
import { SAMPLE_ROW_COUNT, type Question, type ReadOptions, type RowText } from '../readResult';
import { DECIMAL_MARKS, parseAmount, type DecimalMark } from './parseAmount';
import { parseDate, type DateOrder } from './parseDate';
import { sampleEvenly } from './sampleEvenly';

/** Parses the dates and amounts of one file. */
export interface Notation {
  /** Omits a setting that makes no difference to this file. */
  settings: Pick<ReadAnswers, 'dateOrder' | 'decimalMark'>;
  exponent: number;
  parseDate: (text: string) => IsoDate | null;
  parseAmount: (text: string) => number | null;
}

type Parse<Setting> = (text: string, setting: Setting) => string | number | null;

const MAX_SAMPLE_COUNT = 2000;

function sampleDistinct(texts: readonly string[]): string[] {
  return sampleEvenly([...new Set(texts)], MAX_SAMPLE_COUNT);
}

/** Returns the settings that parse every text that any of them parses or, if the texts conflict, all settings. */
function findViableSettings<Setting>(texts: string[], settings: readonly Setting[], parse: Parse<Setting>): Setting[] {
  const validTexts = texts.filter((text) => settings.some((setting) => parse(text, setting) !== null));
  const viableSettings = settings.filter((setting) => validTexts.every((text) => parse(text, setting) !== null));
  return viableSettings.length > 0 ? viableSettings : [...settings];
}

function isAmbiguous<Setting>(text: string, settings: Setting[], parse: Parse<Setting>): boolean {
  return settings.length > 1 && new Set(settings.map((setting) => parse(text, setting))).size > 1;
}

/** An answer chooses among the viable settings; it cannot overrule the file. */
function applyAnswer<Setting>(settings: Setting[], answer: Setting | undefined): Setting[] {
  return answer !== undefined && settings.includes(answer) ? [answer] : settings;
}

function getSpanMs(texts: string[], dateOrder: DateOrder): number {
  const times = texts.flatMap((text) => parseDate(text, dateOrder) ?? []).map((date) => Date.parse(date));
  return Math.max(...times) - Math.min(...times);
}

/** A two-digit year rarely comes first, so YMD is a candidate only if it puts the dates closest together. */
function findDateOrders(texts: string[]): DateOrder[] {
  const dateOrders = findViableSettings<DateOrder>(texts, ['MDY', 'DMY', 'YMD'], parseDate);
  const yearLastOrders = dateOrders.filter((dateOrder) => dateOrder !== 'YMD');
  const yearFirstSpanMs = getSpanMs(texts, 'YMD');
  const isYearFirstClosest =
    yearFirstSpanMs >= 0 && yearLastOrders.every((dateOrder) => yearFirstSpanMs < getSpanMs(texts, dateOrder));
  return isYearFirstClosest ? dateOrders : yearLastOrders;
}

/** Caches each result, because the rows of a long file repeat their dates. */
function createDateParser(dateOrder: DateOrder): Notation['parseDate'] {
  const datesByText = new Map<string, IsoDate | null>();
  return (text) => {
    const date = datesByText.get(text) ?? parseDate(text, dateOrder);
    datesByText.set(text, date);
    return date;
  };
}

function findSampleRows(rows: readonly RowText[], isSample: (row: RowText) => boolean): RowText[] {
  const sampleRows: RowText[] = [];
  for (const row of rows) {
    if (isSample(row)) {
      sampleRows.push({ dateText: row.dateText, amountText: row.amountText, payeeName: row.payeeName });
    }
    if (sampleRows.length === SAMPLE_ROW_COUNT) break;
  }
  return sampleRows;
}

/**
 * Returns the notation of rows, or a question if the file and options.answers leave two readings of a row.
 * otherTexts are further cells in the same notation, such as posting dates and balances.
 */
export function resolveNotation(
  rows: readonly RowText[],
  { currency: { exponent }, answers }: ReadOptions,
  otherTexts: { dates: string[]; amounts: string[] } = { dates: [], amounts: [] },
): Notation | Question {
  const dateTexts = sampleDistinct(rows.map((row) => row.dateText).concat(otherTexts.dates));
  const dateOrders = applyAnswer(findDateOrders(dateTexts), answers?.dateOrder);
  const dateRows = findSampleRows(rows, (row) => isAmbiguous(row.dateText, dateOrders, parseDate));
  if (dateRows[0]) {
    const { dateText } = dateRows[0];
    const choices = dateOrders.map((dateOrder) => ({ dateOrder, date: parseDate(dateText, dateOrder) }));
    return { kind: 'dateOrder', sampleRows: dateRows, choices };
  }

  const parseWithMark = (text: string, mark: DecimalMark): number | null => parseAmount(text, mark, exponent);
  const amountTexts = sampleDistinct(rows.map((row) => row.amountText));
  const rowMarks = findViableSettings(amountTexts, DECIMAL_MARKS, parseWithMark);
  const fileMarks = findViableSettings(sampleDistinct(otherTexts.amounts), rowMarks, parseWithMark);
  const marks = applyAnswer(fileMarks, answers?.decimalMark);
  const amountRows = findSampleRows(rows, (row) => isAmbiguous(row.amountText, marks, parseWithMark));
  if (amountRows[0]) {
    const { amountText } = amountRows[0];
    const choices = marks.map((decimalMark) => ({ decimalMark, amountMinor: parseWithMark(amountText, decimalMark) }));
    return { kind: 'decimalMark', sampleRows: amountRows, choices };
  }

  const [dateOrder = 'MDY'] = dateOrders;
  const [decimalMark = '.'] = marks;
  return {
    settings: { ...(dateOrders.length === 1 && { dateOrder }), ...(marks.length === 1 && { decimalMark }) },
    exponent,
    parseDate: createDateParser(dateOrder),
    parseAmount: (text) => parseWithMark(text, decimalMark),
  };
}
