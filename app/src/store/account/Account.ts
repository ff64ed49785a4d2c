import {
  configureStore,
  createSlice,
  type PayloadAction,
  type Store,
} from '@reduxjs/toolkit';

import type { Me, Member, Membership, SignedIn } from '@gear-tracker/domain';

import { openCache } from '@app/platform/cache';
import type { Cache } from '@app/platform/contracts';
import { host } from '@app/platform/host';
import { position } from '@app/platform/position';
import { secrets } from '@app/platform/secrets';

import {
  type ApiClient,
  type Call,
  createApiClient,
  Unreachable,
} from '../api/client';
import { eraseReplica, openReplica, type Replica } from '../replica';
import type { InviteLink, TokenLink } from './addresses';

/** Stored on the device, so that the app opens signed in without a network. */
export interface AccountState {
  serverUrl: string | null;
  me: Me | null;
  /** Whose records are still on the device after their session ended. */
  lapsed: Me | null;
  workspaceId: string | null;
  /** Offered again after a session ends. */
  lastEmail: string;
  /** Why the user is back at sign-in or at the choice of workspace. */
  notice: string | null;
  /** False after signing out, since a browser that was offline then still has its cookie. */
  mayResume: boolean;
  /** Opened, and not yet accepted or declined. It is a secret, so it is not stored. */
  invite: InviteLink | null;
  /** Opened, and not yet used or declined. Not stored either. */
  signInLink: TokenLink | null;
}

const storageKey = 'account';
const signedOutMessage = 'signed-out';

const slice = createSlice({
  name: 'account',
  initialState: {
    serverUrl: null,
    me: null,
    lapsed: null,
    workspaceId: null,
    lastEmail: '',
    notice: null,
    mayResume: true,
    invite: null,
    signInLink: null,
  } as AccountState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<AccountState>>) =>
      void Object.assign(state, payload),
  },
});

export const membershipOf = ({
  me,
  workspaceId,
}: AccountState): Membership | undefined =>
  me?.memberships.find(membership => membership.workspaceId === workspaceId);

/** Who is signed in on this device, at which server, and in which workspace. */
export class Account {
  readonly store: Store<AccountState>;
  private readonly device: Cache;
  private client: ApiClient | undefined;
  private replica: Replica | undefined;

  private constructor(device: Cache, stored: Partial<AccountState>) {
    this.device = device;
    const serverUrl = host.fixedServerUrl ?? stored.serverUrl ?? null;
    this.store = configureStore({
      reducer: slice.reducer,
      preloadedState: { ...slice.getInitialState(), ...stored, serverUrl },
      devTools: false,
    });
    host.onOtherTabs(message => {
      if (message === signedOutMessage)
        this.store.dispatch(
          slice.actions.changed({ me: null, mayResume: false }),
        );
    });
  }

  static async open(): Promise<Account> {
    const device = await openCache('device');
    const account = new Account(
      device,
      JSON.parse(
        (await device.read(storageKey)).get(storageKey) ?? '{}',
      ) as Partial<AccountState>,
    );
    const { me, mayResume } = account.state;
    if (me) account.reloadMe().catch(() => {});
    // A browser may have lost its storage and kept its cookie.
    else if (secrets.usesCookie && mayResume)
      await account.reloadMe().catch(() => {});
    return account;
  }

  get state(): AccountState {
    return this.store.getState();
  }

  /** The state, with `me` as whoever's records are on the device. */
  private get owner(): AccountState {
    return { ...this.state, me: this.state.me ?? this.state.lapsed };
  }

  /** True while a workspace's records are open. */
  get isInWorkspace(): boolean {
    return !!this.replica && !!membershipOf(this.state);
  }

  get api(): ApiClient {
    return this.clientFor(this.state.serverUrl ?? '');
  }

  clientFor(serverUrl: string): ApiClient {
    if (this.client?.serverUrl !== serverUrl) {
      this.client = createApiClient({
        serverUrl,
        secrets,
        userId: () => this.state.me?.user.id,
        onSessionEnded: () => {
          if (this.state.me)
            void this.change({
              me: null,
              lapsed: this.state.me,
              notice:
                'Your session has ended. Sign in again. Unsent changes are kept.',
            });
        },
      });
    }
    return this.client;
  }

  async change(change: Partial<AccountState>): Promise<void> {
    this.store.dispatch(slice.actions.changed(change));
    await this.device.write({
      put: {
        [storageKey]: JSON.stringify({
          ...this.state,
          invite: null,
          signInLink: null,
        }),
      },
    });
  }

  /** Makes a call that answers with a session, such as sign-in or sign-up. Phones name the server. */
  async signIn(
    call: Call,
    serverUrl: string = this.api.serverUrl,
    invite: InviteLink | null = this.state.invite,
  ): Promise<void> {
    const api = this.clientFor(serverUrl);
    const session = await api.callOpen<SignedIn>({ method: 'POST', ...call });
    if (!session.accessToken) throw new Unreachable();
    const { me, serverUrl: present } = this.owner;
    if (me && (me.user.id !== session.user.id || serverUrl !== present))
      await this.forgetUser();
    await api.adopt(session);
    // Only now, so that one server's tokens are never stored beside another's address.
    await this.change({ serverUrl, invite, notice: null, mayResume: true });
    await this.reloadMe();
  }

  /** Accepts an invite at the present server, and opens its workspace. */
  async join(token: string): Promise<void> {
    const { workspaceId } = await this.api.call<Member>({
      method: 'POST',
      url: '/invites/accept',
      body: { token },
    });
    await this.enter(workspaceId);
  }

  /** Opens a workspace that was just created or joined. */
  async enter(workspaceId: string): Promise<void> {
    await this.reloadMe(workspaceId);
    await this.change({ notice: null });
  }

  /** Learns the user's workspaces again, and opens `workspaceId`, the present one or the first. */
  async reloadMe(workspaceId?: string): Promise<void> {
    const before = this.owner;
    const wasSignedIn = !!this.state.me;
    const me = await this.api.call<Me>({ url: '/me' });
    if (wasSignedIn && !this.state.me) return;
    const isMember = (id: string | null | undefined): boolean =>
      me.memberships.some(membership => membership.workspaceId === id);
    const lost =
      before.me?.memberships.filter(
        membership => !isMember(membership.workspaceId),
      ) ?? [];
    await this.change({
      me,
      lapsed: null,
      lastEmail: me.user.email,
      workspaceId:
        [workspaceId, this.state.workspaceId].find(isMember) ??
        me.memberships[0]?.workspaceId ??
        null,
      ...(lost[0] && {
        notice: `You are no longer a member of ${lost[0].workspaceName}. Changes that were not sent by then were not recorded.`,
      }),
    });
    await this.erase(before, lost);
  }

  async signOut(): Promise<void> {
    await Promise.all([this.forgetUser(), this.api.signOut().catch(() => {})]);
  }

  private async forgetUser(): Promise<void> {
    const before = this.owner;
    await this.change({
      me: null,
      lapsed: null,
      notice: null,
      lastEmail: '',
      mayResume: false,
    });
    host.tellOtherTabs(signedOutMessage);
    await this.erase(before, before.me?.memberships ?? []);
  }

  async openWorkspace({
    workspaceId,
    memberId,
  }: Pick<Membership, 'workspaceId' | 'memberId'>): Promise<Replica> {
    this.replica = await openReplica({
      identity: { workspaceId, memberId },
      cache: await cacheOf(this.state, workspaceId),
      api: this.api,
      host,
      position,
      onRemoved: () => void this.reloadMe().catch(() => {}),
    });
    return this.replica;
  }

  private async erase(
    owner: AccountState,
    memberships: readonly Membership[],
  ): Promise<void> {
    for (const { workspaceId } of memberships) {
      if (this.replica?.workspaceId === workspaceId) await this.replica.close();
      await eraseReplica(await cacheOf(owner, workspaceId));
    }
  }
}

const cacheOf = (
  { serverUrl, me }: AccountState,
  workspaceId: string,
): Promise<Cache> => openCache(`${serverUrl} ${me?.user.id} ${workspaceId}`);
