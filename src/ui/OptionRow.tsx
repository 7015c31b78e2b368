import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';

interface OptionRowProps extends Omit<RowContentProps, 'accessory'> {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  const mark = <Box width={20}>{isSelected && <Icon icon={Check} color="accent" strokeWidth={2.5} />}</Box>;
  return <ListRow {...rowProps} role="radio" isChecked={isSelected} accessory={mark} />;
}
