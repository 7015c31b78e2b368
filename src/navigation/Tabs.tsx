import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ChartsScreen } from '../screens/charts/ChartsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ScreenFocusProvider } from './ScreenFocusProvider';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>,
  tabBar: (props) => <TabBar {...props} />,
  screens: { Accounts: AccountsScreen, Calendar: CalendarScreen, Charts: ChartsScreen, Settings: SettingsScreen },
});
