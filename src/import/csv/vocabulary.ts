import { foldForSearch } from '../../domain/text';
import type { Direction } from '../../domain/transaction';
import type { ColumnRole } from '../csvMapping';

/** Returns lower-case words without accents or punctuation. Every pattern in this module expects this form. */
export function toKeywords(text: string): string {
  if (text === '') return '';
  return foldForSearch(text.normalize('NFKC'))
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** The header names of each role, best first. The direction column is recognized from its values alone. */
export const HEADER_PATTERNS: Record<ColumnRole, RegExp[]> = {
  date: [
    /^(trans(action)?|txn|tran|purchase|started) ?date|^date (of transaction|(de l |d )?operation)|transactiedatum/,
    /^(date|datum|fecha|data|dato)$|buchungs(tag|datum)|(fecha|data) (de )?opera/,
    /^(post|book|complet|process).*date/,
    /date\b|datum|fecha|\bdata\b|dato\b|posted|\btime|日付|取引日|日期|дата/,
  ],
  postingDate: [/^(post|book|clear|settle|complet|process).*date|^date (posted|processed)/],
  balance: [/balance|\bbal$|saldo|solde|kontostand|egyenleg|残高|余额/],
  fee: [/^fees?$/],
  debit: [
    /\b(debits?|debito|debet|withdrawals?|outflows?|(money|paid|amount|funds) out|debitamount)\b/,
    /^(out|charges?|spent|expenses?|soll|ausgang|ausgaben?|belastung|cargos?|addebiti|uscite|af|ut)\b|出金|支出/,
  ],
  credit: [
    /\b(credits?|credito|deposits?|inflows?|(money|paid|amount|funds) in$|creditamount)\b/,
    /^(in$|(money in|paid in|received|receipts?|income|haben|eingang|einnahmen?|gutschrift|abonos?|accrediti|entrate|bij|inn)\b)|入金|收入/,
  ],
  amount: [
    /^net( amount)?$/,
    /^(billing |billed )?amount( [a-z]{3})?$/,
    /^(?!.*(foreign|original|local|ursprung)).*(amount|\bamt\b|betrag|montant|import[eo]\b|bedrag|belopp|belop|kwota|osszeg|castka)/,
    /^(value|valor|sum|total|gross|umsatz)\b|金額|金额|сумма/,
  ],
  checkNumber: [/^(check|cheque|chk|chq) ?(number|num|no|nbr|or slip|ref no)?$/, /^(num|serial( number)?)$/],
  currency: [/^(currency( code)?|ccy|wa?e?hrung|devise|devizanem|moneda|divisa|moeda|munt|waluta)$/],
  status: [/^((transaction )?status|state|cleared)$/],
  pending: [/^(is )?pending$/],
  account: [/^account ?name$/, /^account( ?number| no)?$/],
  category: [/^category group category$/, /^(category( name)?|kategorie|categorie|categoria)$/],
  direction: [],
  payer: [/^(payer|sender)( name)?$|^zahlungspflichtige|^auftraggeber$/],
  payee: [
    /^(payee|merchant|counter ?party|beneficiary|vendor|partner)( name| nev)?$|^name$|empfanger|begue?nstigter|^naam/,
    /^(transaction )?description( 1)?$/,
    /descri|beschreibung|omschrijving|libelle|concepto|narrati|particulars|\bname$|摘要|内容|описание/,
    /details|buchungstext|^te[xk]s?t$|historico|^transaction$/,
  ],
  memo: [
    /^(memo|notes?|comments?|remarks?)$/,
    /verwendungszweck|^vwz|mededeling|kozlemeny|^detail|description|^original statement/,
  ],
};

/** A brokerage file has a column for each. */
export const INVESTMENT_HEADER_PATTERNS = [/\b(symbol|ticker|isin|cusip|instrument)\b/, /\b(quantity|shares|units)\b/];

const DEBIT_MARK_PATTERN = /^(d|dr|db|dbit|debit|debet|debito|s|soll|af|out|cargo)$/;
const CREDIT_MARK_PATTERN = /^(c|cr|crdt|credit|credito|h|haben|bij|in|abono)$/;
const OUTFLOW_TYPE_PATTERN = /^(expense|sale|check|cheque|fee|atm|pos)$|\b(debit|withdrawal|purchase)\b/;
/** A fee is money out although its name has an inflow word, as in `Return Item Fee`. */
const FEE_TYPE_PATTERN = /\b(deposit|return)\b.*\b(fee|charge)$/;
const INFLOW_TYPE_PATTERN = /^(income|dep|dslip)$|\b(credit(?! card)|deposit|refund|return)\b/;

/** Returns whether text is a debit or credit indicator, as opposed to a transaction type that implies one. */
export function isDirectionMark(text: string): boolean {
  return [DEBIT_MARK_PATTERN, CREDIT_MARK_PATTERN].some((pattern) => pattern.test(toKeywords(text)));
}

/** Returns the direction that a cell of a type column states. `Payment` states none: it is money in on a card. */
export function parseDirectionWord(text: string): Direction | null {
  if (text === '') return null;
  if (text === '+') return 'inflow';
  if (text === '-') return 'outflow';
  const keywords = toKeywords(text);
  if (FEE_TYPE_PATTERN.test(keywords)) return 'outflow';
  if (CREDIT_MARK_PATTERN.test(keywords) || INFLOW_TYPE_PATTERN.test(keywords)) return 'inflow';
  return DEBIT_MARK_PATTERN.test(keywords) || OUTFLOW_TYPE_PATTERN.test(keywords) ? 'outflow' : null;
}

export const PENDING_PATTERN =
  /^(pending|processing|authori[sz](ed|ation)|(on )?hold|en attente|pendiente)\b|\b(pending|vorgemerkt)$/;
export const POSTED_PATTERN = /\b(posted|booked|completed|gebucht)$/;
export const DECLINED_PATTERN = /^(declined|denied|failed|rejected|reverted|cancell?ed|void(ed)?)$/;
export const TRUE_PATTERN = /^(true|yes|y|1|pending)$/;
export const OPENING_BALANCE_PATTERN =
  /^((opening|beginning|starting|previous) balance|balance (brought )?forward|anfangssaldo|saldo (anterior|inicial))($| as | on | \d)/;
export const CLOSING_BALANCE_PATTERN =
  /^((closing|ending) balance|balance carried forward|endsaldo|saldo final)($| as | on | \d)/;
export const TOTAL_PATTERN = /^(sub|grand )?totals?( debits| credits)?$/;

/** A description that is money in on any account. */
export const CARD_PAYMENT_PATTERN = /\b(payment|pymt|autopay)\b.*\b(thank|received)/;
/** A description that is usually money in. */
export const DEPOSIT_PATTERN = /\b(deposit|payroll|salary|paycheck|dividend|interest (paid|earned)|transfer from)\b/;
/** A description that is money out of a bank account but money in on a card. */
export const PAYMENT_OR_REFUND_PATTERN = /payment|\b(pmt|pymt|autopay|refund|return|credit|cashback|rebate)\b/;
