import type { Migration } from 'kysely';

import * as team from './001-team';
import * as spine from './002-spine';
import * as gear from './003-gear';
import * as events from './004-events';
import * as mail from './005-mail';
import * as media from './006-media';
import * as integrations from './007-integrations';
import * as rentals from './008-rentals';
import * as sharing from './009-sharing';

/** A released migration never changes. Add a new one. */
export const migrations: Record<string, Migration> = {
  '001-team': team,
  '002-spine': spine,
  '003-gear': gear,
  '004-events': events,
  '005-mail': mail,
  '006-media': media,
  '007-integrations': integrations,
  '008-rentals': rentals,
  '009-sharing': sharing,
};
