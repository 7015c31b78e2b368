import { useState, type ReactNode } from 'react';
import type { CsvMapping } from '../../../import/csvMapping';
import type { ImportPreview, RowDecisions } from '../../../import/preview/importPreview';
import { summarizeImport } from '../../../import/preview/summarizeImport';
import { useFormatter } from '../../../state/FormatterProvider';
import { Button } from '../../../ui/Button';
import { Footer } from '../../../ui/Footer';
import { FinishedStep } from '../FinishedStep';
import { describePendingImport } from '../importLabels';
import { ProgressStep } from '../ProgressStep';
import { ReviewHeader, type ReviewExits } from './ReviewHeader';
import { ReviewList } from './ReviewList';
import { useCommitImport } from './useCommitImport';

interface ReviewStepProps extends ReviewExits {
  fileName: string;
  preview: ImportPreview;
  csvMapping: CsvMapping | undefined;
}

export function ReviewStep({ fileName, preview, csvMapping, ...exits }: ReviewStepProps): ReactNode {
  const formatter = useFormatter();
  const [decisions, setDecisions] = useState<RowDecisions>(new Map());
  const summary = summarizeImport(preview, decisions);
  const { commit, work } = useCommitImport();

  if (commit.isSuccess) return <FinishedStep preview={preview} summary={summary} onUndone={exits.onRestart} />;
  // A commit of one batch reports no progress, and shows only the busy button.
  if (work.fraction !== null && work.fraction > 0) {
    return <ProgressStep title="Importing…" fraction={work.fraction} onCancel={work.cancelWork} />;
  }
  return (
    <>
      <ReviewHeader isDirty={decisions.size > 0} {...exits} />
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
