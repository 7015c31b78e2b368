import type { ReactNode } from 'react';
import { sumCheckedRows } from '../../domain/reconciliation/worksheet';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import type { ToggleRows } from './useWorksheet';

interface WorksheetHeadingProps {
  title: string;
  rows: readonly WorksheetRow[];
  onToggleRows: ToggleRows;
}

/** The count and total of the checked rows of a section, with a button that checks or unchecks them all. */
export function WorksheetHeading({ title, rows, onToggleRows }: WorksheetHeadingProps): ReactNode {
  const { formatCount, formatInteger, formatSignedMoney } = useFormatter();
  const { isLargeText } = useTheme();
  const { showSnackbar } = useSnackbar();
  const uncheckedRows = rows.filter((row) => !row.isChecked);
  const areAllChecked = uncheckedRows.length === 0;
  const buttonLabel = areAllChecked ? 'Uncheck all' : 'Check all';

  function toggleSection(): void {
    const changedRows = areAllChecked ? rows : uncheckedRows;
    const undoToggle = (): void => onToggleRows(changedRows.map((row) => ({ ...row, isChecked: !row.isChecked })));
    const message = `${formatCount(changedRows.length, 'item')} ${areAllChecked ? 'unchecked' : 'checked'}`;
    onToggleRows(changedRows, {
      onSuccess: () => showSnackbar({ message, action: { label: 'Undo', onPress: undoToggle } }),
    });
  }

  const heading = (
    <Text role="heading" variant="detailStrong" color="textSecondary">
      {title} · {formatInteger(rows.length - uncheckedRows.length)} of {formatInteger(rows.length)}
    </Text>
  );
  return (
    <Box paddingHorizontal="xs" paddingTop={isLargeText ? 'l' : 'none'}>
      {isLargeText && heading}
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="m">
        <Box flexGrow={1} flexBasis={isLargeText ? 'auto' : 0} flexDirection="row" flexWrap="wrap" columnGap="m">
          {!isLargeText && heading}
          <Text variant="detail" color="textSecondary" isTabular>
            {formatSignedMoney(sumCheckedRows(rows))}
          </Text>
        </Box>
        <Touchable
          role="button"
          aria-label={`${buttonLabel} ${title.toLowerCase()}`}
          onPress={toggleSection}
          minHeight={MIN_TOUCH_SIZE}
          justifyContent="center"
        >
          <Text variant="label" color="accent">
            {buttonLabel}
          </Text>
        </Touchable>
      </Box>
    </Box>
  );
}
