import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { AccountFormScreen } from '../screens/account-form/AccountFormScreen';
import { ReorderAccountsScreen } from '../screens/accounts/ReorderAccountsScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { DriveBackupsScreen } from '../screens/backup/DriveBackupsScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryReportScreen } from '../screens/charts/CategoryReportScreen';
import { CurrencyScreen } from '../screens/currency/CurrencyScreen';
import { ExportCsvScreen } from '../screens/export-csv/ExportCsvScreen';
import { ImportScreen } from '../screens/import-file/ImportScreen';
import { PasscodeScreen } from '../screens/passcode/PasscodeScreen';
import { PayeesScreen } from '../screens/payees/PayeesScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ReconcileScreen } from '../screens/reconcile/ReconcileScreen';
import { PastStatementScreen } from '../screens/reconciliation-history/PastStatementScreen';
import { ReconciliationHistoryScreen } from '../screens/reconciliation-history/ReconciliationHistoryScreen';
import { RecurringFormScreen } from '../screens/recurring/RecurringFormScreen';
import { RecurringListScreen } from '../screens/recurring/RecurringListScreen';
import { RegisterScreen } from '../screens/register/RegisterScreen';
import { TransactionFormScreen } from '../screens/transaction-form/TransactionFormScreen';
import { UpcomingScreen } from '../screens/upcoming/UpcomingScreen';
import { ScreenFocusProvider } from './ScreenFocusProvider';
import { Tabs } from './Tabs';

/** Forms rise like a modal but are pushed, because iOS would present a modal above the lock screen. */
const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};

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
    Reconcile: ReconcileScreen,
    ReconciliationHistory: ReconciliationHistoryScreen,
    PastStatement: PastStatementScreen,
    RecurringList: RecurringListScreen,
    RecurringForm: { screen: RecurringFormScreen, options: FORM_SCREEN_OPTIONS },
    Upcoming: UpcomingScreen,
    CategoryReport: CategoryReportScreen,
    SubcategoryReport: CategoryReportScreen,
    Backup: BackupScreen,
    DriveBackups: DriveBackupsScreen,
    ExportCsv: ExportCsvScreen,
    Passcode: PasscodeScreen,
    Currency: CurrencyScreen,
    Privacy: PrivacyScreen,
  },
});

type RootStackNavigator = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
  interface RootNavigator extends RootStackNavigator {}
}
