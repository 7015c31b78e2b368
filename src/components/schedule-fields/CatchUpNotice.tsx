import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { listOccurrences, type ScheduleCursor } from '../../domain/occurrences';
import { MAX_CATCH_UP_COUNT } from '../../domain/recurringRule';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { Box } from '../../ui/Box';
import { FieldMessage } from '../../ui/FieldMessage';
import { Icon } from '../../ui/Icon';

interface CatchUpNoticeProps {
  cursor: ScheduleCursor;
  /** True if saving also adds the form's own transaction. */
  hasNewTransaction?: boolean;
}

/** Says how many transactions saving will add. Renders nothing if no occurrence is due. */
export function CatchUpNotice({ cursor, hasNewTransaction = false }: CatchUpNoticeProps): ReactNode {
  const today = useToday();
  const { formatCount } = useFormatter();
  const dueCount = listOccurrences(cursor, MAX_CATCH_UP_COUNT + 1, today).length;
  if (dueCount === 0) return null;
  const addedCount = Math.min(dueCount, MAX_CATCH_UP_COUNT) + (hasNewTransaction ? 1 : 0);
  const remainderText = dueCount > MAX_CATCH_UP_COUNT ? ', and more when you next open the app' : '';
  const color = addedCount > 1 ? 'warning' : 'textSecondary';
  return (
    <Box flexDirection="row" alignItems="center" justifyContent="center" gap="s">
      <Icon icon={ListPlus} color={color} size={16} />
      <FieldMessage color={color} message={`Adds ${formatCount(addedCount, 'transaction')} now${remainderText}`} />
    </Box>
  );
}
