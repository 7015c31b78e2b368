import { RecurringFormScreen } from '../screens/recurring/RecurringFormScreen';
import { RecurringListScreen } from '../screens/recurring/RecurringListScreen';
import { UpcomingScreen } from '../screens/upcoming/UpcomingScreen';
import { FORM_SCREEN_OPTIONS } from './formScreenOptions';

export const RECURRING_SCREENS = {
  RecurringList: RecurringListScreen,
  RecurringForm: { screen: RecurringFormScreen, options: FORM_SCREEN_OPTIONS },
  Upcoming: UpcomingScreen,
};
