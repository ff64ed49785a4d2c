import type { Api } from '@server/http/api';

import { accountRoutes } from './accounts/routes';
import { custodyRoutes } from './custody/routes';
import { gearRoutes } from './gear/routes';
import { syncRoutes } from './sync/routes';
import { teamRoutes } from './team/routes';

export const featureRoutes: readonly ((api: Api) => void)[] = [
  accountRoutes,
  teamRoutes,
  syncRoutes,
  gearRoutes,
  custodyRoutes,
];
