/** The managers' first tab. */
import { companyPages } from '../company/pages';
import { DashboardScreen } from './DashboardScreen';

export const dashboardTab = {
  name: 'Dashboard',
  path: 'dashboard',
  labelKey: 'tabs.dashboard',
  icon: 'line-chart',
  getComponent: () => DashboardScreen,
  permission: 'seeMoney',
  pages: companyPages,
};
