import type { ReactNode } from 'react';
import type { ReadAnswers } from '../../import/csvMapping';
import { useDisclosure } from '../../ui/useDisclosure';
import { AccountsStep } from './AccountsStep';
import { ColumnsStep } from './ColumnsStep';
import { QuestionStep } from './QuestionStep';
import { RefusalStep } from './RefusalStep';
import { ReviewStep } from './review/ReviewStep';
import type { FlowEntry, ImportFlow } from './useImportFlow';

export function CurrentStep({ request, step, flow }: FlowEntry & { flow: ImportFlow }): ReactNode {
  const columnsEditor = useDisclosure();
  const { csvLayout } = step;
  const fileName = request.file.name;
  const onEditColumns = csvLayout && columnsEditor.open;
  const addAnswers = (answers: ReadAnswers): void =>
    flow.updateRequest({ answers: { ...request.answers, ...answers } });

  if (csvLayout && columnsEditor.isOpen) {
    return <ColumnsStep layout={csvLayout} onConfirm={addAnswers} onBack={columnsEditor.close} />;
  }
  switch (step.kind) {
    case 'refusal':
      return (
        <RefusalStep
          refusal={step.refusal}
          onPickFile={flow.pickFile}
          onEditColumns={onEditColumns}
          onBack={flow.goBack}
        />
      );
    case 'accounts':
      return (
        <AccountsStep
          fileName={fileName}
          fileAccounts={step.fileAccounts}
          previousChoices={flow.previousChoices}
          onConfirm={flow.chooseAccounts}
          onBack={flow.goBack}
        />
      );
    case 'question':
      if (step.question.kind === 'columns') {
        return csvLayout && <ColumnsStep layout={csvLayout} onConfirm={addAnswers} onBack={flow.goBack} />;
      }
      return <QuestionStep fileName={fileName} question={step.question} onAnswer={addAnswers} onBack={flow.goBack} />;
    case 'review':
      return (
        <ReviewStep
          fileName={fileName}
          preview={step.preview}
          csvMapping={csvLayout?.mapping}
          onBack={flow.goBack}
          onChangeAccounts={() => flow.updateRequest({ choices: [] })}
          onEditColumns={onEditColumns}
          onRestart={flow.restart}
        />
      );
  }
}
