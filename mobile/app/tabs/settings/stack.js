/** The Settings tab and its currency page. */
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
  pages: [{ name: 'Currency', path: 'settings/currency', component: CurrencyPage, permission: 'seeMoney' }],
};
