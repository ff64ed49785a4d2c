import { useEffect } from 'react';
import { AppState } from 'react-native';

import { HOUR } from '@gear-tracker/domain';

import { host } from '@app/platform/host';
import { notifier } from '@app/platform/notifier';
import { useLatest } from '@app/platform/useLatest';
import {
  type Account,
  recall,
  type Replica,
  type State,
  useAccount,
  useReplica,
} from '@app/store';

import { offerIsAnswered } from './offer';
import { ReminderScheduler } from './ReminderScheduler';

/** Changes wait this long, so a run of scans costs one refresh and none of them waits for it. */
const settleTime = 1000;

/** Every sync counts, so a refresh that failed is made up for by the next. */
const inputsOf = (state: State): unknown[] => [
  state.records,
  state.queue.entries,
  state.sync.lastSyncAt,
  recall(state, offerIsAnswered),
];

function keepRemindersInStep(account: Account, replica: Replica): () => void {
  const scheduler = new ReminderScheduler(replica, notifier);
  const inTurn = (job: () => Promise<void>): void =>
    void host
      .exclusive('reminders', job)
      .catch(error => console.warn('Reminders were not updated.', error));
  let inputs = inputsOf(replica.store.getState());
  let settling: ReturnType<typeof setTimeout> | undefined;
  let waking: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function refresh(): void {
    clearTimeout(settling);
    settling = undefined;
    inTurn(async () => {
      const next = stopped ? undefined : await scheduler.refresh();
      clearTimeout(waking);
      if (stopped || next === undefined) return;
      // Looks again once the next one has fired, to note that it did.
      waking = setTimeout(
        refresh,
        Math.min(next - replica.now() + settleTime, HOUR),
      );
    });
  }

  function refreshSoon(): void {
    settling ??= setTimeout(refresh, settleTime);
  }

  // Timers stand still in the background, so leaving the app refreshes at once.
  const appState = AppState.addEventListener('change', refresh);
  const stoppers = [
    () => appState.remove(),
    replica.store.subscribe(() => {
      const previous = inputs;
      inputs = inputsOf(replica.store.getState());
      if (inputs.some((input, index) => input !== previous[index]))
        refreshSoon();
    }),
    // Unmounting alone clears nothing: reminders are to fire with the app closed.
    account.store.subscribe(() => {
      const { me, workspaceId } = account.state;
      if (me && workspaceId === replica.workspaceId) return;
      stop();
      inTurn(() => scheduler.clear({ forget: !me }));
    }),
  ];

  function stop(): void {
    stopped = true;
    clearTimeout(settling);
    clearTimeout(waking);
    for (const stopOne of stoppers.splice(0)) stopOne();
  }

  refreshSoon();
  return stop;
}

/** Mount once inside a workspace. `open` gets the in-app path of a tapped reminder. */
export function useDeviceReminders(open: (path: string) => void): void {
  const account = useAccount();
  const replica = useReplica();
  const latestOpen = useLatest(open);
  useEffect(() => keepRemindersInStep(account, replica), [account, replica]);
  useEffect(
    () => notifier.onReminder(({ path }) => latestOpen.current(path)),
    [latestOpen],
  );
}
