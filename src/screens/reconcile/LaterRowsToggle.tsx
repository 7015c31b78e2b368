import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import type { IsoDate } from '../../domain/dates';
import { preventSignBreak } from '../../domain/moneyFormatter';
import { sumCheckedRows, type WorksheetEntry } from '../../domain/reconciliation/worksheet';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { CardSegment } from '../../ui/CardSegment';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

interface LaterRowsToggleProps {
  statementDate: IsoDate;
  /** The rows dated after statementDate. */
  rows: readonly WorksheetEntry[];
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function LaterRowsToggle({ statementDate, rows, isExpanded, onChange }: LaterRowsToggleProps): ReactNode {
  const { formatDate, formatInteger, formatSignedMoney } = useFormatter();
  const checkedCount = rows.filter((row) => row.isChecked).length;
  const subtitle =
    checkedCount === 0
      ? `${formatInteger(rows.length)} dated after ${formatDate(statementDate)}`
      : `${formatInteger(checkedCount)} of ${formatInteger(rows.length)} checked · ${formatSignedMoney(sumCheckedRows(rows))}`;
  return (
    <Box paddingTop="l">
      <CardSegment isFirst isLast={!isExpanded} inset="smallTile">
        <ListRow
          title={isExpanded ? 'Hide later items' : 'Show later items'}
          subtitle={preventSignBreak(subtitle)}
          leading={<IconTile icon={CalendarClock} tone="slate" size="small" />}
          accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="outline" size={18} />}
          onPress={() => onChange(!isExpanded)}
        />
      </CardSegment>
    </Box>
  );
}
