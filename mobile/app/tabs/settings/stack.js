/** The Settings tab with its currency page and the crew list. */
import { officeScreen } from '../../office';
import { Arrival } from './Arrival';
import { CurrencyPage } from './CurrencyPage';
import { SettingsPage } from './SettingsPage';

export const settingsTab = {
  name: 'Settings',
  path: 'settings',
  labelKey: 'tabs.settings',
  icon: 'cog',
  Home: SettingsPage,
  Companion: Arrival,
  pages: [
    {
      name: 'CrewList',
      path: 'settings/crew',
      component: officeScreen('CrewListScreen'),
      permission: 'editCrew',
    },
    { name: 'Currency', path: 'settings/currency', component: CurrencyPage, permission: 'seeMoney' },
  ],
};
