import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReadAnswers } from '../../import/csvMapping';
import type { Question } from '../../import/readResult';
import type { DecimalMark } from '../../import/values/parseAmount';
import type { DateOrder } from '../../import/values/parseDate';
import type { Formatter } from '../../state/FormatterProvider';

/** A question that shows rows of the file. */
export type RowQuestion = Exclude<Question, { kind: 'columns' }>;

interface AnswerOption {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  answers: ReadAnswers;
}

export const DATE_ORDER_LABELS: Record<DateOrder, string> = { MDY: 'Month first', DMY: 'Day first', YMD: 'Year first' };
export const DECIMAL_MARK_LABELS: Record<DecimalMark, string> = {
  '.': 'Point, as in 12.50',
  ',': 'Comma, as in 12,50',
};

export function getAnswerOptions(question: RowQuestion, { formatDate, formatMoney }: Formatter): AnswerOption[] {
  switch (question.kind) {
    case 'dateOrder':
      return question.choices.map(({ dateOrder, date }) => ({
        title: date === null ? 'Not a date' : formatDate(date, 'monthDayYear'),
        subtitle: DATE_ORDER_LABELS[dateOrder],
        icon: Calendar,
        answers: { dateOrder },
      }));
    case 'decimalMark':
      return question.choices.map(({ decimalMark, amountMinor }) => ({
        title: amountMinor === null ? 'Not an amount' : formatMoney(amountMinor),
        subtitle: DECIMAL_MARK_LABELS[decimalMark],
        icon: Banknote,
        answers: { decimalMark },
      }));
    case 'sign':
      return [
        {
          title: 'Money out',
          subtitle: 'Purchases, withdrawals and fees',
          icon: ArrowUpRight,
          answers: { positiveDirection: question.areSamplesPositive ? 'outflow' : 'inflow' },
        },
        {
          title: 'Money in',
          subtitle: 'Deposits, refunds and card payments',
          icon: ArrowDownLeft,
          answers: { positiveDirection: question.areSamplesPositive ? 'inflow' : 'outflow' },
        },
      ];
  }
}
