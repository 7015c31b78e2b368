import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemeId } from '../domain/settings';
import { Box } from '../ui/Box';
import { createTheme } from '../ui/theme/createTheme';
import { useServices } from './ServicesContext';

interface AppThemeProviderProps {
  /** Null follows the system's light or dark appearance. */
  themeId: ThemeId | null;
  children: ReactNode;
}

export function AppThemeProvider({ themeId, children }: AppThemeProviderProps): ReactNode {
  const { textSize } = useServices();
  const fontScale = useSyncExternalStore(textSize.subscribe, textSize.getFontScale);
  const systemThemeId = useColorScheme() === 'dark' ? 'graphite' : 'paper';
  const activeThemeId = themeId ?? systemThemeId;
  const theme = createTheme(activeThemeId, fontScale);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <Box flex={1} backgroundColor="background">
        {children}
      </Box>
    </ThemeProvider>
  );
}
