import { useEffect } from 'react';

import { host } from '@app/platform/host';
import { links } from '@app/platform/links';
import { type Account, useAccount } from '@app/store';
import {
  type InviteLink,
  readInviteLink,
  readSignInLink,
} from '@app/store/account/addresses';

export const notAnInvite = 'Paste the whole invite link, or its token.';

/** The server of an invite, if a phone would have to sign in there first. */
export const otherServerOf = (
  account: Account,
  { serverUrl }: InviteLink,
): string | null =>
  host.fixedServerUrl || serverUrl === account.state.serverUrl
    ? null
    : serverUrl;

export function closeInvite(account: Account): Promise<void> {
  links.forget();
  return account.change({ invite: null });
}

/** Opens invites and sign-in links, and keeps any other link until there is a navigator to open it. */
export function useIncomingLinks(): void {
  const account = useAccount();
  useEffect(
    () =>
      links.watch(url => {
        const invite = readInviteLink(url);
        const signInLink = readSignInLink(url);
        if (invite) void account.change({ invite });
        else if (signInLink) void account.change({ signInLink });
        else if (!account.isInWorkspace) links.keep(url);
      }),
    [account],
  );
}
