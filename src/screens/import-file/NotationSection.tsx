import type { ReactNode } from 'react';
import type { ReadAnswers } from '../../import/csvMapping';
import { DECIMAL_MARKS } from '../../import/values/parseAmount';
import { DATE_ORDERS } from '../../import/values/parseDate';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { DATE_ORDER_LABELS, DECIMAL_MARK_LABELS } from './answerOptions';
import { SelectRow } from './SelectRow';

const AUTOMATIC_OPTION = { value: null, title: 'Automatic' };
const DATE_ORDER_OPTIONS = [
  AUTOMATIC_OPTION,
  ...DATE_ORDERS.map((value) => ({ value, title: DATE_ORDER_LABELS[value] })),
];
const DECIMAL_MARK_OPTIONS = [
  AUTOMATIC_OPTION,
  ...DECIMAL_MARKS.map((value) => ({ value, title: DECIMAL_MARK_LABELS[value] })),
];
const DIRECTION_OPTIONS = [
  AUTOMATIC_OPTION,
  { value: 'inflow', title: 'Money in' },
  { value: 'outflow', title: 'Money out' },
] as const;

interface NotationSectionProps {
  answers: ReadAnswers;
  onChange: (changes: ReadAnswers) => void;
}

export function NotationSection({ answers, onChange }: NotationSectionProps): ReactNode {
  return (
    <Section title="How the file is written">
      <RowGroup>
        <SelectRow
          title="Dates"
          options={DATE_ORDER_OPTIONS}
          value={answers.dateOrder ?? null}
          onChange={(value) => onChange({ dateOrder: value ?? undefined })}
        />
        <SelectRow
          title="Decimals"
          options={DECIMAL_MARK_OPTIONS}
          value={answers.decimalMark ?? null}
          onChange={(value) => onChange({ decimalMark: value ?? undefined })}
        />
        <SelectRow
          title="Positive amounts"
          options={DIRECTION_OPTIONS}
          value={answers.positiveDirection ?? null}
          onChange={(value) => onChange({ positiveDirection: value ?? undefined })}
        />
      </RowGroup>
    </Section>
  );
}
