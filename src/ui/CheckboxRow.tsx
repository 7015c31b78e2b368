import type { ReactNode } from 'react';
import { CheckboxMark } from './CheckboxMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'role' | 'leading' | 'onPress'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      isChecked={isChecked}
      leading={<CheckboxMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
