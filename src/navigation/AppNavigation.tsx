import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../ui/theme/useTheme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
  return <Navigation theme={theme} />;
}
