import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { MINUTE } from '@gear-tracker/domain';

import { photos } from '@app/platform/photos';

import { NowContext, ReplicaContext } from './hooks';
import type { Replica } from './replica';
import { selectCustody } from './selectors/custody';
import { warmIndexes } from './selectors/gear';

const settleTime = 300;

/** Calls back once the store has been quiet for a moment, so that the work is never part of a scan. */
function whenSettled({ store }: Replica, work: () => void): () => void {
  let timer = setTimeout(work, settleTime);
  const unsubscribe = store.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(work, settleTime);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Moves only when something on screen could read differently: each minute, or when a loan falls due. */
function useClock(replica: Replica): number {
  const [shown, setShown] = useState(replica.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let watched: unknown;
    function arm(): void {
      const state = replica.store.getState();
      const custody = selectCustody(state);
      if (watched === custody && Math.abs(replica.now() - shown) < MINUTE)
        return;
      watched = custody;
      let next = shown + MINUTE;
      for (const { dueAt } of custody.checkouts.values()) {
        const due = Date.parse(dueAt);
        if (due >= shown && due < next) next = due;
      }
      clearTimeout(timer);
      const wait =
        replica.now() < shown - MINUTE ? 0 : next - replica.now() + 10;
      timer = setTimeout(() => setShown(replica.now()), wait);
    }
    arm();
    const unsubscribe = replica.store.subscribe(arm);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [replica, shown]);
  return shown;
}

export function ReplicaProvider({
  replica,
  children,
}: {
  replica: Replica;
  children: ReactNode;
}): ReactElement {
  const now = useClock(replica);
  useEffect(() => replica.photos.start(photos.asUpload), [replica]);
  useEffect(
    () => whenSettled(replica, () => warmIndexes(replica.store.getState())),
    [replica],
  );
  return (
    <ReplicaContext value={replica}>
      <Provider store={replica.store}>
        <NowContext value={now}>{children}</NowContext>
      </Provider>
    </ReplicaContext>
  );
}
