import { use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenFocusContext } from '../ScreenFocusContext';
import { useSnackbar } from './SnackbarProvider';

/** Keeps the snackbar above children while their screen is focused. They must end at the bottom safe area. */
export function SnackbarAnchor({ children }: { children: ReactNode }): ReactNode {
  const { setAnchorHeight } = useSnackbar();
  const isScreenFocused = use(ScreenFocusContext);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isScreenFocused) return undefined;
    setAnchorHeight(height);
    return () => setAnchorHeight(0);
  }, [height, isScreenFocused, setAnchorHeight]);

  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}
