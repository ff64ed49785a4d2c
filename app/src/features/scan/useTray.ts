import { useMemo } from 'react';

import {
  type CodeMatch,
  emptyTray,
  type Findings,
  judgePick,
  pickKey,
  planTray,
  type ProductionEvent,
  type Tray,
  type TrayLine,
  trayWithout,
} from '@gear-tracker/domain';

import { signal } from '@app/platform/feedback';
import {
  type Replica,
  type State,
  useNow,
  useReplica,
  useSelect,
} from '@app/store';

import {
  loanTermsOf,
  picksIn,
  selectTray,
  storedTray,
  trayEventOf,
  trayViewOf,
} from './trayState';

export interface TrayActions {
  add(picks: readonly CodeMatch[]): void;
  /** Adds what was read, with its sound. With `repeatSound`, gear that is already there sounds too. */
  read(picks: readonly CodeMatch[], repeatSound?: boolean): void;
  remove(lines: readonly Pick<TrayLine, 'pick' | 'items'>[]): void;
  /** Swaps a blocked kit for some of its pieces. */
  loosen(line: TrayLine, itemIds: readonly string[]): void;
  note(itemId: string, findings: Findings): void;
  toggleNotBack(itemId: string): void;
  choose(choice: Partial<Pick<Tray, 'holderId' | 'due'>>): void;
  /** Scans against the event, with its end as the due time. It stays chosen from one batch to the next. */
  chooseEvent(event: ProductionEvent | null): void;
  clear(): void;
}

const eventTerms = ({ eventId, due }: Tray): Partial<Tray> =>
  eventId ? { eventId, due } : {};

function trayActions({ store, memory, now }: Replica): TrayActions {
  const current = (): Tray => {
    const state = store.getState();
    return {
      ...selectTray(state),
      // An event that has lapsed is forgotten with the next change.
      ...(!trayEventOf(state, now()) && loanTermsOf(state, now())),
      picks: picksIn(state),
    };
  };
  const change = (edit: (tray: Tray) => Partial<Tray>): void => {
    const tray = current();
    memory.set(storedTray, { ...tray, ...edit(tray) });
  };
  const add = (picks: readonly CodeMatch[]): void =>
    change(tray => ({
      picks: [...picks, ...tray.picks],
      // Scanning a piece says that it is back after all.
      notBack: tray.notBack.filter(
        id => !picks.some(pick => pick.kind === 'item' && pick.id === id),
      ),
    }));

  return {
    add,
    read(picks, repeatSound) {
      const { picks: present, notBack } = current();
      const known = new Set(present.map(pickKey));
      const fresh = picks.filter(
        pick =>
          !known.has(pickKey(pick)) ||
          (pick.kind === 'item' && notBack.includes(pick.id)),
      );
      if (fresh.length) add(fresh);
      const heard = repeatSound ? picks : fresh;
      const view = trayViewOf(store.getState(), now());
      if (heard.length)
        signal(
          heard.some(pick => judgePick(pick, view).direction === 'blocked')
            ? 'problem'
            : 'read',
        );
    },
    remove: lines =>
      change(tray => ({
        ...trayWithout(
          tray,
          lines.map(({ pick }) => pick),
          lines.flatMap(({ items }) => items.map(({ id }) => id)),
        ),
        ...eventTerms(tray),
      })),
    loosen: ({ pick }, itemIds) =>
      change(({ picks }) => ({
        picks: [
          ...itemIds.map(id => ({ kind: 'item' as const, id })),
          ...picks.filter(other => pickKey(other) !== pickKey(pick)),
        ],
      })),
    note: (itemId, noted) =>
      change(({ findings }) => ({
        findings: { ...findings, [itemId]: noted },
      })),
    toggleNotBack: itemId =>
      change(({ notBack }) => ({
        notBack: notBack.includes(itemId)
          ? notBack.filter(id => id !== itemId)
          : [...notBack, itemId],
      })),
    choose: choice => change(() => choice),
    chooseEvent: event =>
      change(() => ({
        eventId: event?.id ?? null,
        due: event ? Date.parse(event.end) : emptyTray.due,
      })),
    clear: () => change(tray => ({ ...emptyTray, ...eventTerms(tray) })),
  };
}

/** Ways to change the tray. Using them does not make a component redraw with it. */
export function useTray(): TrayActions {
  const replica = useReplica();
  return useMemo(() => trayActions(replica), [replica]);
}

export function useTrayLines(): TrayLine[] {
  const now = useNow();
  // The plan reads most of the state. Sync status is all that changes often without mattering.
  const state = useSelect(whole => ({ ...whole }), differsOnlyInSync);
  return useMemo(
    () => planTray(picksIn(state), trayViewOf(state, now)),
    [state, now],
  );
}

const differsOnlyInSync = (a: State, b: State): boolean =>
  a.records === b.records &&
  a.queue.entries === b.queue.entries &&
  selectTray(a) === selectTray(b);
