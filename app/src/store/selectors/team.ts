import { createSelector } from '@reduxjs/toolkit';

import {
  type Actor,
  type Checkout,
  type Member,
  searchKey,
  type Workspace,
} from '@gear-tracker/domain';

import type { Records } from '../records/records';
import type { State } from '../state';

export const selectWorkspace = (state: State): Workspace | undefined =>
  state.records.workspaces.get(state.identity.workspaceId);

export const selectMe = (state: State): Member | undefined =>
  state.records.members.get(state.identity.memberId);

export const selectActor = createSelector(
  [
    (state: State) => state.identity.memberId,
    (state: State) => state.records.roles.get(selectMe(state)?.roleId ?? ''),
  ],
  (memberId, role): Actor => ({
    memberId,
    permissions: role?.permissions ?? [],
    limitedToScope: role?.limitedToScope ?? true,
  }),
);

/** Sorts people and things as a person would: without case or accents, and "Lens 2" before "Lens 10". */
export const sortKey = (name: string): string =>
  searchKey(name).replace(/\d+/g, digits => digits.padStart(8, '0'));

export const compareKeys = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;

export const sortedBy = <T>(
  values: Iterable<T>,
  nameOf: (value: T) => string,
): T[] =>
  [...values]
    .map(value => ({ value, key: sortKey(nameOf(value)) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ value }) => value);

/** Everyone who can be given gear, by name. */
export const selectCrew = createSelector(
  [(state: State) => state.records.members],
  members =>
    sortedBy(members.values(), member => member.displayName).filter(
      member => member.status !== 'revoked',
    ),
);

export const holderName = (
  checkout: Checkout,
  members: Records['members'],
): string =>
  members.get(checkout.holderMemberId ?? '')?.displayName ??
  checkout.outsideHolderName ??
  'Someone';
