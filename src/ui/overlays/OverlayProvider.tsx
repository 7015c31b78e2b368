import { PortalProvider } from '@gorhom/portal';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Box } from '../Box';
import { DialogProvider } from './DialogProvider';
import { OverlayStackContext } from './OverlayStackContext';
import { SnackbarProvider } from './SnackbarProvider';

/** Draws sheets, dialogs and snackbars inside the React tree, because a native modal would cover the lock screen. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);
  const stack = useMemo(() => ({ topOverlayId: overlayIds.at(-1), pushOverlay }), [overlayIds, pushOverlay]);
  return (
    <OverlayStackContext value={stack}>
      <SnackbarProvider>
        <DialogProvider>
          <PortalProvider>
            <Box flex={1} collapsable={false} aria-hidden={overlayIds.length > 0}>
              {children}
            </Box>
          </PortalProvider>
        </DialogProvider>
      </SnackbarProvider>
    </OverlayStackContext>
  );
}
