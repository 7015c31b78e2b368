import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScreenFocusContext } from '../ui/ScreenFocusContext';

export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactNode {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}
