import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import { features } from '@app/features';
import { links } from '@app/platform/links';

import type { Routes } from './routes';
import { tabs } from './tabs';

type LinkedState = ReturnType<typeof getStateFromPath>;

const idList = (text: string): string[] => text.split(',').filter(Boolean);
const flag = (text: string): boolean => text === 'true';
const parse = {
  itemIds: idList,
  kitIds: idList,
  checkoutIds: idList,
  search: flag,
  forTray: flag,
};

export const screens = features.flatMap(feature => feature.screens);

const config: LinkingOptions<Routes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: Object.fromEntries(
        tabs.map(({ name, path }) => [name, { path, parse }]),
      ),
    },
    ...Object.fromEntries(
      screens.map(({ name, path }) => [name, { path, parse }]),
    ),
  },
};

/** A route that kept its path would put it back in the address bar without /app. */
function withoutPaths(state: LinkedState): LinkedState {
  return (
    state && {
      ...state,
      routes: state.routes.map(({ path, ...route }) =>
        route.state ? { ...route, state: withoutPaths(route.state) } : route,
      ),
    }
  );
}

/** The web app lives under /app/. Links for phones may leave that out. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['geartracker://'],
  config,
  getInitialURL: links.takeKept,
  getStateFromPath: (path, options) =>
    withoutPaths(
      getStateFromPath(path.replace(/^\/?app(?=[/?]|$)/, ''), options),
    ),
  getPathFromState: (state, options) =>
    `/app${getPathFromState(state, options)}`,
};
