import {
  createStaticNavigation,
  DefaultTheme,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useReminderTap } from '../screens/reminder/useReminderTap';
import { useTheme } from '../ui/theme/useTheme';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  // navigate would replace the params of a form that is already open.
  useReminderTap(isReady, () => navigationRef.dispatch(StackActions.push('TransactionForm', {})));
  return <Navigation ref={navigationRef} theme={theme} onReady={() => setIsReady(true)} />;
}
