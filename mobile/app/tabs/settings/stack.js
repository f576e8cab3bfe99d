export const settingsTab = {
  name: 'Settings',
  path: 'settings',
  labelKey: 'tabs.settings',
  icon: 'cog',
  Home: () => null,
};
