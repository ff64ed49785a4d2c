import type { Feature } from '@app/navigation/routes';

import { gear } from './gear/feature';
import { labels } from './labels/feature';
import { sync } from './sync/feature';
import { team } from './team/feature';

/** In the order of the More tab. */
export const features: readonly Feature[] = [gear, labels, team, sync];
