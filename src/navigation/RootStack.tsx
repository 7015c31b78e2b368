import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountFormScreen } from '../screens/account-form/AccountFormScreen';
import { ReorderAccountsScreen } from '../screens/accounts/ReorderAccountsScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { ImportScreen } from '../screens/import-file/ImportScreen';
import { PayeesScreen } from '../screens/payees/PayeesScreen';
import { RegisterScreen } from '../screens/register/RegisterScreen';
import { TransactionFormScreen } from '../screens/transaction-form/TransactionFormScreen';
import { BACKUP_SCREENS } from './backupScreens';
import { FORM_SCREEN_OPTIONS } from './formScreenOptions';
import { RECONCILE_SCREENS } from './reconcileScreens';
import { RECURRING_SCREENS } from './recurringScreens';
import { REPORT_SCREENS } from './reportScreens';
import { ScreenFocusProvider } from './ScreenFocusProvider';
import { SETTINGS_SCREENS } from './settingsScreens';
import { Tabs } from './Tabs';

/** The params of each route are inferred from the props of its screen. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>,
  screens: {
    Tabs,
    Register: RegisterScreen,
    ReorderAccounts: ReorderAccountsScreen,
    AccountForm: { screen: AccountFormScreen, options: FORM_SCREEN_OPTIONS },
    TransactionForm: { screen: TransactionFormScreen, options: FORM_SCREEN_OPTIONS },
    Categories: CategoriesScreen,
    Payees: PayeesScreen,
    Import: ImportScreen,
    ...RECONCILE_SCREENS,
    ...RECURRING_SCREENS,
    ...REPORT_SCREENS,
    ...BACKUP_SCREENS,
    ...SETTINGS_SCREENS,
  },
});

type RootStackNavigator = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
  interface RootNavigator extends RootStackNavigator {}
}
