import type { Feature } from '@app/navigation/routes';

import { custody } from './custody/feature';
import { events } from './events/feature';
import { gear } from './gear/feature';
import { importing } from './importing/feature';
import { integrations } from './integrations/feature';
import { labels } from './labels/feature';
import { library } from './library/feature';
import { rentals } from './rentals/feature';
import { sharing } from './sharing/feature';
import { sync } from './sync/feature';
import { team } from './team/feature';

/** In the order of the More tab. */
export const features: readonly Feature[] = [
  custody,
  events,
  gear,
  labels,
  library,
  importing,
  rentals,
  sharing,
  team,
  integrations,
  sync,
];
