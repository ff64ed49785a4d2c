import type { ReactNode } from 'react';

import type { Membership } from '@gear-tracker/domain';

import { membershipOf, useAccountState } from '@app/store';

import { useIncomingLinks } from './invites';
import { JoinScreen } from './screens/JoinScreen';
import { NewWorkspaceScreen } from './screens/NewWorkspaceScreen';
import { NoticeScreen } from './screens/NoticeScreen';
import { SignInLinkScreen } from './screens/SignInLinkScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

/** Shows its children once someone is signed in and in a workspace. */
export function AccountGate({
  children,
}: {
  children: (membership: Membership) => ReactNode;
}): ReactNode {
  const state = useAccountState();
  const { me, invite, notice, signInLink } = state;
  const membership = membershipOf(state);
  useIncomingLinks();

  if (signInLink)
    return <SignInLinkScreen key={signInLink.token} link={signInLink} />;
  if (!me) return <WelcomeScreen />;
  if (invite)
    return <JoinScreen key={invite.token} invite={invite} user={me.user} />;
  if (!membership) return <NewWorkspaceScreen user={me.user} />;
  if (notice) return <NoticeScreen membership={membership} />;
  return children(membership);
}
