import { createContext } from 'react';

interface OverlayStack {
  topOverlayId: string | undefined;
  /** Returns a function that removes overlayId again. */
  pushOverlay: (overlayId: string) => () => void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);
