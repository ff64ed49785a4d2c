import { checkouts } from '@server/features/custody/collection';
import {
  events,
  reservations,
  taskCollections,
} from '@server/features/events/collections';
import {
  categories,
  items,
  kits,
  locations,
} from '@server/features/gear/collections';
import { rentalCollections } from '@server/features/rentals/collections';
import { sharingCollections } from '@server/features/sharing/collections';
import { members, roles, workspaces } from '@server/features/team/collections';
import type { Collection, Kind } from '@server/spine/collection';

/** Everything that devices copy, in the order in which it is sent. */
export const syncedCollections: { [K in Kind]: Collection<K> } = {
  workspaces,
  roles,
  members,
  locations,
  categories,
  kits,
  items,
  checkouts,
  events,
  reservations,
  ...taskCollections,
  ...rentalCollections,
  ...sharingCollections,
};
