/** The managers' pages that span all projects. The dashboard leads to them. */
import { officeScreen } from '@/app/office';

export const companyPages = [
  {
    name: 'MonthEnd',
    path: 'month-end',
    getComponent: () => officeScreen('MonthEndPage'),
    labelKey: 'monthEnd.title',
    icon: 'calendar-outline',
  },
  {
    name: 'AllCosts',
    path: 'costs',
    getComponent: () => officeScreen('AllCostsPage'),
    labelKey: 'allCosts.title',
    icon: 'receipt-outline',
  },
  {
    name: 'AllReports',
    path: 'reports',
    getComponent: () => officeScreen('AllReportsPage'),
    labelKey: 'allReports.title',
    icon: 'clipboard-outline',
  },
];
