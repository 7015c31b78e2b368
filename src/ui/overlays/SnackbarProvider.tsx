import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { ScreenFocusContext } from '../ScreenFocusContext';
import { useRequiredContext } from '../useRequiredContext';
import { OverlayStackContext } from './OverlayStackContext';
import { Snackbar, type SnackbarContent } from './Snackbar';

interface SnackbarControls {
  /** Replaces any snackbar that is showing. */
  showSnackbar: (content: SnackbarContent) => void;
  hideSnackbar: () => void;
  /** Called by SnackbarAnchor. */
  setAnchorHeight: (height: number) => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

/** A snackbar waits while a sheet or dialog is open, and while the lock screen covers the app. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const { topOverlayId } = useRequiredContext(OverlayStackContext, 'OverlayStackContext');
  const isUncovered = use(ScreenFocusContext) && topOverlayId === undefined;
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const [anchorHeight, setAnchorHeight] = useState(0);
  const controls = useMemo(
    () => ({ showSnackbar: setContent, hideSnackbar: () => setContent(null), setAnchorHeight }),
    [],
  );
  return (
    <SnackbarContext value={controls}>
      {children}
      {content && isUncovered && (
        <Snackbar content={content} anchorHeight={anchorHeight} onHide={controls.hideSnackbar} />
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
