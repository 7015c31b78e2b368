import { createContext, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRequiredContext } from '../useRequiredContext';
import { Dialog, type DialogButton, type DialogContent } from './Dialog';

type DialogText = Omit<DialogContent, 'buttons'>;

interface Dialogs {
  showAlert: (text: Pick<DialogText, 'title' | 'message'>) => void;
  requestConfirmation: (options: DialogText & { confirmLabel: string; isDestructive?: boolean }) => Promise<boolean>;
  /** Resolves to null if the user cancels. */
  requestChoice: <Value>(
    options: DialogText & { buttons: (DialogButton & { value: Value })[] },
  ) => Promise<Value | null>;
}

interface DialogRequest {
  id: number;
  content: DialogContent;
  resolve: (buttonIndex: number | null) => void;
}

const DialogContext = createContext<Dialogs | null>(null);

function createDialogs(enqueueRequest: (request: DialogRequest) => void): Dialogs {
  let requestCount = 0;
  const requestChoice: Dialogs['requestChoice'] = async (content) => {
    Keyboard.dismiss();
    const buttonIndex = await new Promise<number | null>((resolve) =>
      enqueueRequest({ id: ++requestCount, content, resolve }),
    );
    return buttonIndex === null ? null : (content.buttons[buttonIndex]?.value ?? null);
  };
  return {
    requestChoice,
    showAlert: (text) =>
      void requestChoice({ ...text, cancelLabel: null, buttons: [{ label: 'OK', variant: 'primary', value: true }] }),
    async requestConfirmation({ confirmLabel, isDestructive, ...text }) {
      const variant = isDestructive ? 'destructive' : 'primary';
      return (await requestChoice({ ...text, buttons: [{ label: confirmLabel, variant, value: true }] })) ?? false;
    },
  };
}

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<DialogRequest[]>([]);
  const [dialogs] = useState(() => createDialogs((request) => setQueue((requests) => [...requests, request])));
  const [activeRequest] = queue;

  function closeDialog(buttonIndex: number | null): void {
    activeRequest?.resolve(buttonIndex);
    setQueue((requests) => requests.filter((request) => request !== activeRequest));
  }

  return (
    <DialogContext value={dialogs}>
      {children}
      {activeRequest && <Dialog key={activeRequest.id} {...activeRequest.content} onClose={closeDialog} />}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext');
}
