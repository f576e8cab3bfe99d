/** The managers' pages that span all projects. The dashboard leads to them. */
import { officeScreen } from '@/app/office';

export const companyPages = [
  {
    name: 'MonthEnd',
    path: 'month-end',
    component: officeScreen('MonthEndPage'),
    labelKey: 'monthEnd.title',
    icon: 'calendar-outline',
  },
  {
    name: 'AllCosts',
    path: 'costs',
    component: officeScreen('AllCostsPage'),
    labelKey: 'allCosts.title',
    icon: 'receipt-outline',
  },
  {
    name: 'AllReports',
    path: 'reports',
    component: officeScreen('AllReportsPage'),
    labelKey: 'allReports.title',
    icon: 'clipboard-outline',
  },
];
