import type { ReactNode } from 'react';
import { OptionRow } from '../OptionRow';
import type { RowContentProps } from '../RowContent';
import { RowGroup } from '../RowGroup';
import { Sheet } from './Sheet';

export interface SheetOption<Value> extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading' | 'trailing'> {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A single choice from a short list. It closes when an option is chosen. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
  footer,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <RowGroup inset={options.some((option) => option.leading !== undefined) ? 'tile' : 'text'}>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <OptionRow
            key={String(optionValue)}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => {
              onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
