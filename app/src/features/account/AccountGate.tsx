import type { ReactNode } from 'react';

import type { Membership } from '@gear-tracker/domain';

import { membershipOf, useAccountState } from '@app/store';

/** Shows its children once someone is signed in and in a workspace. */
export function AccountGate({
  children,
}: {
  children: (membership: Membership) => ReactNode;
}): ReactNode {
  const membership = membershipOf(useAccountState());
  return membership ? children(membership) : null;
}
