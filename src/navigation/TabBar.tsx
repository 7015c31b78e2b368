import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { AddTransactionButton } from '../components/AddTransactionButton';
import { BottomBar, BottomBarItem } from '../ui/BottomBar';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const focusedRoute = state.routes[state.index];

  function renderTab(name: string, icon: LucideIcon): ReactNode {
    const isSelected = focusedRoute?.name === name;
    // Returning to a tab keeps its params. Pressing the selected tab resets them.
    return (
      <BottomBarItem
        icon={icon}
        label={name}
        isSelected={isSelected}
        onPress={() => navigation.navigate(name, undefined, { merge: !isSelected })}
      />
    );
  }

  return (
    <BottomBar>
      {renderTab('Accounts', Wallet)}
      {renderTab('Calendar', CalendarDays)}
      {/* The Calendar tab has its selected date and account as params. Other tabs have none. */}
      <AddTransactionButton
        onPress={() => navigation.navigate('TransactionForm', { defaults: focusedRoute?.params })}
      />
      {renderTab('Charts', ChartNoAxesColumn)}
      {renderTab('Settings', Settings)}
    </BottomBar>
  );
}
