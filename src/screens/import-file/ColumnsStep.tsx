import { useState, type ReactNode } from 'react';
import {
  assignColumn,
  hasAmountColumn,
  type ColumnIndexes,
  type ColumnRole,
  type CsvLayout,
  type ReadAnswers,
} from '../../import/csvMapping';
import { Button } from '../../ui/Button';
import { FieldMessage } from '../../ui/FieldMessage';
import { Footer } from '../../ui/Footer';
import { RowGroup } from '../../ui/RowGroup';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { NotationSection } from './NotationSection';
import { SelectRow } from './SelectRow';
import { StepHeader } from './StepHeader';
import { StepPrompt } from './StepPrompt';

const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  payee: 'Payee',
  amount: 'Amount',
  debit: 'Money out',
  credit: 'Money in',
  memo: 'Memo',
  checkNumber: 'Check number',
  category: 'Category',
  balance: 'Balance',
  direction: 'Debit or credit',
  fee: 'Fee',
  status: 'Status',
  pending: 'Pending',
  currency: 'Currency',
  account: 'Account',
  payer: 'Payer',
  postingDate: 'Posting date',
};
const MAIN_ROLES: ColumnRole[] = ['date', 'payee', 'amount', 'debit', 'credit'];
// prettier-ignore
const OPTIONAL_ROLES: ColumnRole[] = [
  'memo', 'checkNumber', 'category', 'balance', 'direction', 'fee', 'status', 'pending', 'currency', 'account',
  'payer', 'postingDate',
];

function describeMissingColumn(columns: ColumnIndexes): string | undefined {
  if (columns.date === undefined) return 'Choose the column that has the date.';
  return hasAmountColumn(columns) ? undefined : 'Choose Amount, or Money out and Money in.';
}

interface ColumnsStepProps {
  layout: CsvLayout;
  onConfirm: (answers: ReadAnswers) => void;
  onBack: () => void;
}

export function ColumnsStep({ layout, onConfirm, onBack }: ColumnsStepProps): ReactNode {
  const [mapping, setMapping] = useState({ ...layout.mapping, columns: layout.columns });
  const errorMessage = describeMissingColumn(mapping.columns);
  const columnOptions = layout.columnSamples.map(({ name, sampleText }, index) => ({
    value: index,
    title: name || `Column ${index + 1}`,
    subtitle: sampleText || 'Empty',
  }));

  function renderRole(role: ColumnRole): ReactNode {
    const columnIndex = mapping.columns[role] ?? null;
    return (
      <SelectRow
        key={role}
        title={ROLE_LABELS[role]}
        subtitle={columnOptions.find((option) => option.value === columnIndex)?.subtitle}
        options={[...columnOptions, { value: null, title: 'None' }]}
        value={columnIndex}
        onChange={(index) => setMapping({ ...mapping, columns: assignColumn(mapping.columns, role, index) })}
      />
    );
  }

  return (
    <>
      <StepHeader onBack={onBack} />
      <ScrollContent>
        <StepPrompt title="Which column is which?" message="This account remembers your choices." />
        <RowGroup>{MAIN_ROLES.map(renderRole)}</RowGroup>
        <NotationSection answers={mapping} onChange={(changes) => setMapping({ ...mapping, ...changes })} />
        <Section title="Optional columns">
          <RowGroup>{OPTIONAL_ROLES.map(renderRole)}</RowGroup>
        </Section>
      </ScrollContent>
      <Footer>
        <FieldMessage message={errorMessage} color="textSecondary" textAlign="center" />
        <Button label="Use these columns" isDisabled={errorMessage !== undefined} onPress={() => onConfirm(mapping)} />
      </Footer>
    </>
  );
}
