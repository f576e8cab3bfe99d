export const notificationsTab = {
  name: 'Notifications',
  path: 'notifications',
  labelKey: 'tabs.notifications',
  icon: 'bell',
  Home: () => null,
};
