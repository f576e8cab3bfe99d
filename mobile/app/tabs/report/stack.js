export const reportTab = {
  name: 'Report',
  path: 'report',
  labelKey: 'tabs.report',
  icon: 'pencil-square-o',
  Home: () => null,
};
