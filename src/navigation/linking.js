import { createURL } from 'expo-linking';

const getPaths = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Returns the deep-link configuration for one role's routes. A linked screen opens over the tabs, so Back works. */
export const createLinking = ({ tabs, screens }) => ({
  prefixes: [createURL('/'), 'mendward://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: getPaths(tabs) }, ...getPaths(screens) } },
});
