import { RecurringListScreen } from '../screens/recurring/RecurringListScreen';

export const RECURRING_SCREENS = {
  RecurringList: RecurringListScreen,
};
