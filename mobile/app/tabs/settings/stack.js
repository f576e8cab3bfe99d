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
  getComponent: () => SettingsPage,
  Companion: Arrival,
  pages: [
    {
      name: 'CrewList',
      path: 'settings/crew',
      getComponent: () => officeScreen('CrewListScreen'),
      permission: 'editCrew',
    },
    { name: 'Currency', path: 'settings/currency', getComponent: () => CurrencyPage, permission: 'seeMoney' },
  ],
};
