import { createContext, useMemo, useState, type ReactNode } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import { OverlayStackContext } from './OverlayStackContext';
import { Snackbar, type SnackbarContent } from './Snackbar';

interface SnackbarControls {
  /** Replaces any snackbar that is showing. */
  showSnackbar: (content: SnackbarContent) => void;
  hideSnackbar: () => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

/** A snackbar waits while a sheet or dialog is open. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const { topOverlayId } = useRequiredContext(OverlayStackContext, 'OverlayStackContext');
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const controls = useMemo(() => ({ showSnackbar: setContent, hideSnackbar: () => setContent(null) }), []);
  return (
    <SnackbarContext value={controls}>
      {children}
      {content && topOverlayId === undefined && <Snackbar content={content} onHide={controls.hideSnackbar} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
