import { ReconcileScreen } from '../screens/reconcile/ReconcileScreen';
import { PastStatementScreen } from '../screens/reconciliation-history/PastStatementScreen';
import { ReconciliationHistoryScreen } from '../screens/reconciliation-history/ReconciliationHistoryScreen';

export const RECONCILE_SCREENS = {
  Reconcile: ReconcileScreen,
  ReconciliationHistory: ReconciliationHistoryScreen,
  PastStatement: PastStatementScreen,
};
