export const dashboardTab = {
  name: 'Dashboard',
  path: 'dashboard',
  labelKey: 'tabs.dashboard',
  icon: 'line-chart',
  Home: () => null,
  permission: 'seeMoney',
};
