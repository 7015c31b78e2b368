import { useState } from 'react';
import { getImportStep, type ImportRequest, type ImportStep } from '../../import/getImportStep';
import type { AccountChoice } from '../../import/preview/destinations';
import { useServices } from '../../state/ServicesContext';
import { useLedger } from '../../state/SessionContext';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { CancellationError, useCancellableWork, type CancellableWork } from './useCancellableWork';

export interface FlowEntry {
  request: ImportRequest;
  step: ImportStep;
}

export interface ImportFlow {
  /** The steps that the user has reached, in order. Empty until a file is read. */
  entries: FlowEntry[];
  /** The latest choices for the current file. They outlast a return to the accounts step. */
  previousChoices: readonly AccountChoice[];
  work: CancellableWork;
  pickFile: () => void;
  /** Reads the current file again with changes, and moves to the resulting step. */
  updateRequest: (changes: Partial<ImportRequest>) => void;
  chooseAccounts: (choices: readonly AccountChoice[]) => void;
  goBack: () => void;
  restart: () => void;
}

/** accountId, if given, is the destination of a file that has one account. */
export function useImportFlow(accountId: string | undefined): ImportFlow {
  const ledger = useLedger();
  const { filePicker } = useServices();
  const { showAlert } = useDialogs();
  const work = useCancellableWork();
  const [entries, setEntries] = useState<FlowEntry[]>([]);
  const [previousChoices, setPreviousChoices] = useState<readonly AccountChoice[]>([]);

  function reportFailure(error: unknown): void {
    if (error instanceof CancellationError) return;
    showAlert({
      title: 'Couldn’t read the file',
      message: 'Nothing has been changed. If the file is in a cloud drive, save it to this phone and try again.',
    });
  }

  async function openStep(previousEntries: FlowEntry[], request: ImportRequest): Promise<void> {
    await work.runWork(async (reportProgress) => {
      await reportProgress(0);
      const step = await getImportStep(ledger, request, reportProgress);
      await reportProgress(1);
      setEntries([...previousEntries, { request, step }]);
    });
  }

  async function openFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (file === null) return;
    setPreviousChoices([]);
    await openStep([], {
      file,
      answers: {},
      choices: accountId === undefined ? [] : [{ kind: 'existing', accountId }],
    });
  }

  function updateRequest(changes: Partial<ImportRequest>): void {
    const entry = entries.at(-1);
    if (entry) openStep(entries, { ...entry.request, ...changes }).catch(reportFailure);
  }

  function chooseAccounts(choices: readonly AccountChoice[]): void {
    setPreviousChoices(choices);
    updateRequest({ choices });
  }

  return {
    entries,
    previousChoices,
    work,
    pickFile: () => void openFile().catch(reportFailure),
    updateRequest,
    chooseAccounts,
    goBack: () => setEntries(entries.slice(0, -1)),
    restart: () => setEntries([]),
  };
}
