import {
  combineReducers,
  configureStore,
  createAction,
  createSlice,
  type PayloadAction,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Entry, Notice } from './outbox/entries';
import { emptyRecords, type Records } from './records/records';

export interface Identity {
  workspaceId: string;
  memberId: string;
}

export interface Queue {
  entries: readonly Entry[];
  notices: readonly Notice[];
}

/** A photo that is still on this device only. It is stored as it stands here. */
export interface QueuedPhoto {
  key: string;
  at: number;
  /** Why the server would not take it. */
  refusal?: string;
}

export interface SyncState {
  /** Why the last attempt failed, or null if it worked. */
  problem: string | null;
  lastSyncAt: number | null;
  /** The server's clock minus the device's. */
  clockOffset: number;
  /** The share of a full download that has arrived, while one runs. */
  progress: number | null;
}

/** One action, so that an entry leaves the screen in the same frame in which its result arrives. */
export const pulled = createAction<{ records: Records; queue: Queue }>(
  'pulled',
);
export const queueChanged = createAction<Queue>('queueChanged');
export const photosChanged = createAction<QueuedPhoto[]>('photosChanged');

// Plain reducers: Immer would walk every record to freeze it.
const records = (
  state: Records = emptyRecords(),
  action: UnknownAction,
): Records => (pulled.match(action) ? action.payload.records : state);

function queue(
  state: Queue = { entries: [], notices: [] },
  action: UnknownAction,
): Queue {
  if (pulled.match(action)) return action.payload.queue;
  return queueChanged.match(action) ? action.payload : state;
}

const photos = (
  state: readonly QueuedPhoto[] = [],
  action: UnknownAction,
): readonly QueuedPhoto[] =>
  photosChanged.match(action) ? action.payload : state;

export const neverSynced: SyncState = {
  problem: null,
  lastSyncAt: null,
  clockOffset: 0,
  progress: null,
};

const sync = createSlice({
  name: 'sync',
  initialState: neverSynced,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) =>
      void Object.assign(state, payload),
  },
});

const remembered = createSlice({
  name: 'remembered',
  initialState: {} as Record<string, unknown>,
  reducers: {
    remember(
      state,
      { payload }: PayloadAction<{ name: string; value: unknown }>,
    ) {
      state[payload.name] = payload.value;
    },
  },
});

export const { syncChanged } = sync.actions;
export const { remember } = remembered.actions;

const reducer = combineReducers({
  identity: (state: Identity = { workspaceId: '', memberId: '' }) => state,
  records,
  queue,
  photos,
  sync: sync.reducer,
  remembered: remembered.reducer,
});

export type State = ReturnType<typeof reducer>;
export type WorkspaceStore = Store<State>;

export const createWorkspaceStore = (
  preloadedState: Partial<State>,
): WorkspaceStore =>
  configureStore({
    reducer,
    preloadedState,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: false,
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
