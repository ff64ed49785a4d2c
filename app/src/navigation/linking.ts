import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import { features } from '@app/features';

import type { Routes } from './routes';
import { tabs } from './tabs';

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

/** The web app lives under /app/. Links for phones may leave that out. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['geartracker://'],
  config,
  getStateFromPath: (path, options) =>
    getStateFromPath(path.replace(/^\/?app(?=\/|$)/, ''), options),
  getPathFromState: (state, options) =>
    `/app${getPathFromState(state, options)}`,
};
