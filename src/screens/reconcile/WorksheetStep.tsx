import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { ScreenFallback } from '../../components/QueryFallback';
import { getStatementLabels } from '../../components/statementLabels';
import { useStepBack } from '../../components/useStepBack';
import type { AccountType } from '../../domain/account';
import { getDifferenceMinor, type Statement, type Worksheet } from '../../domain/reconciliation/worksheet';
import type { WorksheetRow } from '../../ledger/reconciliations/worksheetQueries';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useDisclosure } from '../../ui/useDisclosure';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { DifferenceCard } from './DifferenceCard';
import { DifferenceHelpSheet } from './DifferenceHelpSheet';
import type { ReconcileEvent } from './reconcileMachine';
import { useCheckAddedRows } from './useCheckAddedRows';
import { useHint } from './useHint';
import { useToggleRows, useWorksheet } from './useWorksheet';
import { WorksheetFooter } from './WorksheetFooter';
import { WorksheetList } from './WorksheetList';
import { WorksheetNotice } from './WorksheetNotice';

interface WorksheetStepProps {
  accountType: AccountType;
  statement: Statement;
  isFinishing: boolean;
  sendEvent: (event: ReconcileEvent) => void;
}

export function WorksheetStep(props: WorksheetStepProps): ReactNode {
  const query = useWorksheet(props.statement);
  const { hideSnackbar } = useSnackbar();
  // The action of a snackbar applies to this worksheet alone.
  useEffect(() => hideSnackbar, [hideSnackbar]);
  if (query.data === undefined || query.isError) return <ScreenFallback title="Reconcile" query={query} />;
  return <LoadedWorksheet {...props} worksheet={query.data} />;
}

function LoadedWorksheet({
  accountType,
  statement,
  worksheet,
  isFinishing,
  sendEvent,
}: WorksheetStepProps & { worksheet: Worksheet<WorksheetRow> }): ReactNode {
  const navigation = useNavigation();
  const isHeightCompact = useIsHeightCompact();
  const helpSheet = useDisclosure();
  const toggleRows = useToggleRows(statement);
  const { hint, dismissHint } = useHint(worksheet);
  const labels = getStatementLabels(accountType);
  const differenceMinor = getDifferenceMinor(worksheet);
  const editStatement = (): void => sendEvent({ type: 'editStatement' });
  useCheckAddedRows(statement);
  useStepBack(editStatement);

  function addTransaction(): void {
    const defaults = { accountId: statement.accountId, date: statement.statementDate };
    navigation.navigate('TransactionForm', { defaults });
  }

  const card = <DifferenceCard accountType={accountType} worksheet={worksheet} />;
  // The notice is always below the rows, because its changing height would shift them as they are checked.
  const notice = (
    <WorksheetNotice
      labels={labels}
      worksheet={worksheet}
      hint={hint}
      onDismissHint={dismissHint}
      onToggleRows={toggleRows}
      onShowHelp={helpSheet.open}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title="Reconcile"
        onExit={editStatement}
        action={<IconButton icon={Plus} label="Add transaction" onPress={addTransaction} />}
      />
      {!isHeightCompact && (
        <Box paddingHorizontal="l" paddingBottom="xs">
          {card}
        </Box>
      )}
      <WorksheetList
        labels={labels}
        worksheet={worksheet}
        onToggleRows={toggleRows}
        onAddTransaction={addTransaction}
        header={isHeightCompact && card}
      >
        {isHeightCompact && notice}
        {/* A hint replaces the notice that has the Help button. */}
        {hint !== null && <Button label="Can’t find the difference?" variant="plain" onPress={helpSheet.open} />}
      </WorksheetList>
      <WorksheetFooter
        differenceMinor={differenceMinor}
        hasHint={hint !== null}
        isFinishing={isFinishing}
        onFinish={() => sendEvent({ type: 'finish', differenceMinor })}
      >
        {!isHeightCompact && notice}
      </WorksheetFooter>
      {helpSheet.isOpen && (
        <DifferenceHelpSheet
          differenceMinor={differenceMinor}
          onAddTransaction={addTransaction}
          onEditStatement={editStatement}
          onAdjust={() => sendEvent({ type: 'requestAdjustment', differenceMinor })}
          onClose={helpSheet.close}
        />
      )}
    </Screen>
  );
}
