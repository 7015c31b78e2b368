import { CategoryReportScreen } from '../screens/charts/CategoryReportScreen';

export const REPORT_SCREENS = {
  CategoryReport: CategoryReportScreen,
  SubcategoryReport: CategoryReportScreen,
};
