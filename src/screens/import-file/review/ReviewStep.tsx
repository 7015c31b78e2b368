import Columns from 'lucide-react-native/icons/columns-3';
import Landmark from 'lucide-react-native/icons/landmark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState, type ReactNode } from 'react';
import { DISCARD_CONFIRMATION, useFormExit } from '../../../components/useFormExit';
import type { CsvMapping } from '../../../import/csvMapping';
import type { ImportPreview, RowDecisions } from '../../../import/preview/importPreview';
import { summarizeImport } from '../../../import/preview/summarizeImport';
import { useFormatter } from '../../../state/FormatterProvider';
import { Button } from '../../../ui/Button';
import { Footer } from '../../../ui/Footer';
import { MenuButton } from '../../../ui/MenuButton';
import { useDialogs } from '../../../ui/overlays/DialogProvider';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { FinishedStep } from '../FinishedStep';
import { describePendingImport } from '../importLabels';
import { ProgressStep } from '../ProgressStep';
import { ReviewList } from './ReviewList';
import { useCommitImport } from './useCommitImport';

interface ReviewStepProps {
  fileName: string;
  preview: ImportPreview;
  csvMapping: CsvMapping | undefined;
  onChangeAccounts: () => void;
  /** Undefined unless the file has columns. */
  onEditColumns: (() => void) | undefined;
  onRestart: () => void;
}

export function ReviewStep({
  fileName,
  preview,
  csvMapping,
  onChangeAccounts,
  onEditColumns,
  onRestart,
}: ReviewStepProps): ReactNode {
  const formatter = useFormatter();
  const { requestConfirmation } = useDialogs();
  const [decisions, setDecisions] = useState<RowDecisions>(new Map());
  const summary = useMemo(() => summarizeImport(preview, decisions), [preview, decisions]);
  const { commit, work } = useCommitImport();
  useFormExit(decisions.size > 0 && !commit.isSuccess);

  async function leaveReview(onLeave: (() => void) | undefined): Promise<void> {
    if (decisions.size === 0 || (await requestConfirmation(DISCARD_CONFIRMATION))) onLeave?.();
  }

  if (commit.isSuccess) return <FinishedStep preview={preview} summary={summary} onUndone={onRestart} />;
  // A commit of one batch reports no progress, and shows only the busy button.
  if (work.fraction !== null && work.fraction > 0) {
    return <ProgressStep title="Importing" fraction={work.fraction} onCancel={work.cancelWork} />;
  }
  const actions = [
    { label: 'Change account', icon: Landmark, onPress: () => void leaveReview(onChangeAccounts) },
    {
      label: 'Change columns',
      icon: Columns,
      isHidden: !onEditColumns,
      onPress: () => void leaveReview(onEditColumns),
    },
    { label: 'Start over', icon: RotateCcw, onPress: () => void leaveReview(onRestart) },
  ];
  return (
    <>
      <ScreenHeader
        title="Review import"
        exitKind="close"
        action={<MenuButton title="Import options" actions={actions} />}
      />
      <ReviewList
        fileName={fileName}
        preview={preview}
        summary={summary}
        decisions={decisions}
        onChange={setDecisions}
      />
      <Footer>
        <Button
          label={describePendingImport(summary, formatter)}
          isBusy={commit.isPending}
          onPress={() => commit.mutate({ fileName, preview, decisions, csvMapping })}
        />
      </Footer>
    </>
  );
}
