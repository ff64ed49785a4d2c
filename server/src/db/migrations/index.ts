import type { Migration } from 'kysely';

import * as team from './001-team';
import * as spine from './002-spine';
import * as gear from './003-gear';
import * as events from './004-events';
import * as mail from './005-mail';

/** A released migration never changes. Add a new one. */
export const migrations: Record<string, Migration> = {
  '001-team': team,
  '002-spine': spine,
  '003-gear': gear,
  '004-events': events,
  '005-mail': mail,
};
