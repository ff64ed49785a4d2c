import { can, covers, type Member } from '@gear-tracker/domain';

import { selectActor, useSelect } from '@app/store';

export const useMayManage = (member: Member | undefined): boolean =>
  useSelect(state => {
    const actor = selectActor(state);
    if (!member || !can(actor, 'members.manage')) return false;
    // Within a scope, colleagues' roles are hidden, so the server alone can tell.
    if (actor.limitedToScope) return member.id !== actor.memberId;
    const role = state.records.roles.get(member.roleId ?? '');
    return !!role && covers(actor, role);
  });
