import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';
import { ContentColumn } from './ContentColumn';

interface ScreenProps {
  /** A BottomBar, which spans the window instead of the content column. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

/** Clears the top and side safe areas. ScrollContent, Footer and BottomBar clear the bottom one. */
export function Screen({ bottomBar, children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Box flex={1} backgroundColor="background" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <ContentColumn flex={1}>{children}</ContentColumn>
      {bottomBar}
    </Box>
  );
}
