import type { Feature } from '@app/navigation/routes';

import { custody } from './custody/feature';
import { gear } from './gear/feature';
import { labels } from './labels/feature';
import { sync } from './sync/feature';
import { team } from './team/feature';

/** In the order of the More tab. */
export const features: readonly Feature[] = [custody, gear, labels, team, sync];
