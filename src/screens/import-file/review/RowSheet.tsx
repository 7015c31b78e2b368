import type { ReactNode } from 'react';
import { AmountText } from '../../../components/AmountText';
import { CategorySheet } from '../../../components/CategorySheet';
import type { RowDecision } from '../../../import/preview/importPreview';
import { useFormatter } from '../../../state/FormatterProvider';
import { ListRow } from '../../../ui/ListRow';
import { OptionRow } from '../../../ui/OptionRow';
import { Sheet } from '../../../ui/overlays/Sheet';
import { RowGroup } from '../../../ui/RowGroup';
import { describeMatchEffect } from './describeMatchEffect';
import type { RowProps } from './RowProps';

type RowSheetProps = RowProps & { onClose: () => void };

/** Chooses the category of a new row, or the action for a row that the register may already have. */
export function RowSheet(props: RowSheetProps): ReactNode {
  const { row, category, onChange, onClose } = props;
  if (row.group !== 'new') return <MatchSheet {...props} />;
  const isDeposit = row.source.amountMinor > 0;
  return (
    <CategorySheet
      kind={isDeposit ? (category?.kind ?? 'income') : 'expense'}
      isDeposit={isDeposit}
      value={category?.id ?? null}
      onChange={(categoryId) => onChange({ categoryId })}
      onClose={onClose}
    />
  );
}

function MatchSheet({ row, action, onChange, onClose }: RowSheetProps): ReactNode {
  const { formatDate } = useFormatter();
  const { source, candidate } = row;

  function renderOption(optionAction: RowDecision['action'], title: string, subtitle: string): ReactNode {
    const chooseOption = (): void => {
      onClose();
      onChange({ action: optionAction });
    };
    return <OptionRow title={title} subtitle={subtitle} isSelected={action === optionAction} onPress={chooseOption} />;
  }

  return (
    <Sheet title="Are these the same?" onClose={onClose}>
      <RowGroup>
        <ListRow
          title={source.payeeName}
          subtitle={`In the file · ${formatDate(source.date)}`}
          trailing={<AmountText amountMinor={source.amountMinor} />}
        />
        {candidate && (
          <ListRow
            title={candidate.payeeName}
            subtitle={`In your register · ${formatDate(candidate.date)}`}
            trailing={<AmountText amountMinor={candidate.signedAmountMinor} />}
          />
        )}
      </RowGroup>
      <RowGroup>
        {renderOption('match', 'Same transaction', describeMatchEffect(row))}
        {renderOption('add', 'Different transactions', 'Add the one from the file')}
        {row.group !== 'present' && renderOption('skip', 'Leave it out', 'Change nothing')}
      </RowGroup>
    </Sheet>
  );
}
