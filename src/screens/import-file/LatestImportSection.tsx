import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { getLatestImport, undoImport } from '../../import/commit/latestImport';
import { useFormatter } from '../../state/FormatterProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { describeFinishedImport } from './importLabels';

/** Shows the latest import with its Undo. Renders nothing if there is none. */
export function LatestImportSection({ onUndone }: { onUndone?: () => void }): ReactNode {
  const formatter = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const query = useLedgerQuery(['latestImport'], getLatestImport);
  const undo = useLedgerMutation(undoImport, {
    onSuccess() {
      showSnackbar({ message: 'Import undone' });
      onUndone?.();
    },
  });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message:
        'The transactions it added are removed, even those you’ve edited since. The ones it cleared go back to uncleared.',
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (isConfirmed) undo.mutate(undefined);
  }

  if (query.isError) return <QueryFallback query={query} />;
  if (!query.data) return null;
  const { fileName, importedAt, isReconciled } = query.data;
  return (
    <Section title="Latest import" value={formatter.formatTimestamp(importedAt)}>
      <RowGroup inset="tile">
        <ListRow
          title={fileName}
          subtitle={describeFinishedImport(query.data, formatter)}
          leading={<IconTile icon={FileText} tone="slate" />}
        />
        {isReconciled ? (
          <ListRow
            title="Can’t be undone"
            subtitle="You’ve reconciled some of its transactions. Undo that reconciliation first."
            leading={<IconTile icon={Lock} tone="slate" />}
          />
        ) : (
          <ListRow
            title={undo.isPending ? 'Undoing…' : 'Undo this import'}
            titleColor="expense"
            leading={<IconTile icon={Undo} tone="expense" />}
            isDisabled={undo.isPending}
            onPress={() => void confirmUndo()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
