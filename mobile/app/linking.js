/** Gives each page an address in the web app, so that reloading, going back and bookmarks work. */
import { Platform } from 'react-native';

const pathsOf = (pages) =>
  Object.fromEntries(pages.map(({ name, path, tabs }) => [name, { path, screens: tabs && pathsOf(tabs) }]));

export const linkingFor = (pages) => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { path: 'app', initialRouteName: pages[0].name, screens: pathsOf(pages) },
});
