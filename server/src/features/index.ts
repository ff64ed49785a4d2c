import type { Api } from '@server/http/api';

import { accountRoutes } from './accounts/routes';
import { adRoutes } from './ads/routes';
import { custodyRoutes } from './custody/routes';
import { eventRoutes } from './events/routes';
import { gearRoutes } from './gear/routes';
import { importRoutes } from './importing/routes';
import { integrationRoutes } from './integrations/routes';
import { mediaRoutes } from './media/routes';
import { rentalRoutes } from './rentals/routes';
import { sharingRoutes } from './sharing/routes';
import { syncRoutes } from './sync/routes';
import { teamRoutes } from './team/routes';

export const featureRoutes: readonly ((api: Api) => void)[] = [
  accountRoutes,
  teamRoutes,
  adRoutes,
  syncRoutes,
  gearRoutes,
  custodyRoutes,
  sharingRoutes,
  rentalRoutes,
  integrationRoutes,
  eventRoutes,
  importRoutes,
  mediaRoutes,
];
