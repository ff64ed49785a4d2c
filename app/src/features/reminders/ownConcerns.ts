import { type Concern, concernsByMember } from '@gear-tracker/domain';

import { selectCustody, selectWorkspace, type State } from '@app/store';

/** What this device's user is to be reminded of, unsent actions included. */
export function ownConcerns(state: State): Concern[] {
  const { records, identity } = state;
  const concerns = concernsByMember({
    timeZone: selectWorkspace(state)?.timeZone ?? 'UTC',
    members: [...records.members.values()],
    roles: [...records.roles.values()],
    checkouts: [...selectCustody(state).checkouts.values()],
    events: [...records.events.values()],
    items: [...records.items.values()],
    // A device holds nothing outside its own user's scope.
    isInScope: ({ id, scopeItemIds }, itemId) =>
      id === identity.memberId || scopeItemIds.includes(itemId),
  });
  return concerns.get(identity.memberId) ?? [];
}
