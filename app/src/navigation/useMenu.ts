import { can } from '@gear-tracker/domain';

import { features } from '@app/features';
import { selectActor, useSelect } from '@app/store';

import type { MenuEntry } from './routes';

const entries = features.flatMap(feature => feature.menu);

/** The destinations beyond the tabs that this member's role may open. */
export function useMenu(): MenuEntry[] {
  const actor = useSelect(selectActor);
  return entries.filter(
    ({ permission }) => !permission || can(actor, permission),
  );
}
