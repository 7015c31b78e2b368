import { ReconcileScreen } from '../screens/reconcile/ReconcileScreen';
import { ReconciliationHistoryScreen } from '../screens/reconciliation-history/ReconciliationHistoryScreen';

export const RECONCILE_SCREENS = {
  Reconcile: ReconcileScreen,
  ReconciliationHistory: ReconciliationHistoryScreen,
};
