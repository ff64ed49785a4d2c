import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useSelector } from 'react-redux';

import { can, type Permission } from '@gear-tracker/domain';

import type { Account, AccountState } from './account/Account';
import { recall, type Remembered } from './memory';
import type { Replica } from './replica';
import { type Gear, gearOf, selectCustody } from './selectors/custody';
import { selectActor } from './selectors/team';
import type { State } from './state';

export const AccountContext = createContext<Account | null>(null);
export const ReplicaContext = createContext<Replica | null>(null);

export const NowContext = createContext(0);

export const useAccount = (): Account => useContext(AccountContext) as Account;
export const useReplica = (): Replica => useContext(ReplicaContext) as Replica;

export function useAccountState(): AccountState {
  const { store } = useAccount();
  return useSyncExternalStore(store.subscribe, store.getState);
}

export const useSelect = useSelector.withTypes<State>();

export const useCan = (permission: Permission): boolean =>
  useSelect(state => can(selectActor(state), permission));

export function useGear(itemId: string): Gear | undefined {
  const item = useSelect(state => state.records.items.get(itemId));
  const custody = useSelect(selectCustody);
  return useMemo(() => item && gearOf(item, custody), [item, custody]);
}

export function useRemembered<T>(what: Remembered<T>): [T, (value: T) => void] {
  const { memory } = useReplica();
  return [
    useSelect(state => recall(state, what)),
    useCallback(value => memory.set(what, value), [memory, what]),
  ];
}

/** The corrected time. It moves on each minute, and at the moment a loan falls due. */
export const useNow = (): number => useContext(NowContext);
