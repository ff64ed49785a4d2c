import {
  comingReminders,
  describeReminder,
  keysOf,
  noteTold,
  type Reminder,
} from '@gear-tracker/domain';

import type { DeviceReminder, Notifier } from '@app/platform/contracts';
import type { Replica, State } from '@app/store';

import {
  eraseLedger,
  type Ledger,
  loadLedger,
  saveLedger,
  toldBy,
} from './ledger';
import { reminderIsComing } from './offer';
import { ownConcerns } from './ownConcerns';

/** Android keeps 50 pending notifications, and iOS 64. */
const mostPending = 50;
/** The clock's offset wavers with each sync, which is no reason to schedule again. */
const toleratedDrift = 1000;

function forDevice(
  reminder: Reminder,
  { records, sync, identity }: State,
): DeviceReminder {
  const { title, summary, path } = describeReminder(reminder, {
    itemOf: id => records.items.get(id),
  });
  return {
    id: `${identity.workspaceId}:${reminder.id}`,
    at: reminder.at - sync.clockOffset,
    title,
    body: summary,
    path,
  };
}

const isSame = (a: DeviceReminder, b: DeviceReminder | undefined): boolean =>
  a.title === b?.title &&
  a.body === b.body &&
  a.path === b.path &&
  Math.abs(a.at - b.at) <= toleratedDrift;

/** Brings the notifier in step with one workspace. Run one call at a time. */
export class ReminderScheduler {
  private readonly replica: Replica;
  private readonly notifier: Notifier;
  private placed = new Map<string, DeviceReminder>();

  constructor(replica: Replica, notifier: Notifier) {
    this.replica = replica;
    this.notifier = notifier;
  }

  /** Resolves to the server's time of the next reminder that it scheduled, if any. */
  async refresh(): Promise<number | undefined> {
    const { replica, notifier } = this;
    const isAllowed = (await notifier.permission()) === 'granted';
    const before = await loadLedger(replica.cache);
    const pending = new Set(await notifier.pendingIds());
    const [state, now] = [replica.store.getState(), replica.now()];
    const told = toldBy(now, before, {
      isPending: id => pending.has(id),
      wasSetInThisRun: id => this.placed.has(id),
    });

    const coming = comingReminders(ownConcerns(state), told, now);
    if (!isAllowed) {
      const isComing = !coming.next().done;
      if (isComing !== replica.memory.get(reminderIsComing))
        replica.memory.set(reminderIsComing, isComing);
      await this.cancelExcept(new Map(), pending);
      return undefined;
    }

    const ledger: Ledger = { told, scheduled: [] };
    const wanted = new Map<string, DeviceReminder>();
    for (const reminder of coming) {
      const notice = forDevice(reminder, state);
      const [keys, { at }] = [keysOf(reminder), reminder];
      wanted.set(notice.id, notice);
      if (at <= now) ledger.told = noteTold(ledger.told, keys, at);
      else ledger.scheduled.push({ id: notice.id, at, keys });
      if (ledger.scheduled.length === mostPending) break;
    }

    // On disk first, so that a crash cannot make a reminder that is due fire twice.
    if (JSON.stringify(ledger) !== JSON.stringify(before))
      await saveLedger(replica.cache, ledger);
    await this.cancelExcept(wanted, pending);
    for (const [id, notice] of wanted) {
      const isDue = notice.at <= Date.now();
      if (!isDue && pending.has(id) && isSame(notice, this.placed.get(id)))
        continue;
      await notifier.schedule(notice);
      this.placed.set(id, notice);
    }
    return ledger.scheduled[0]?.at;
  }

  /** Cancels everything. With `forget`, the device also drops its record of what it showed. */
  async clear({ forget }: { forget: boolean }): Promise<void> {
    await this.cancelExcept(new Map(), await this.notifier.pendingIds());
    if (forget) await eraseLedger(this.replica.cache);
  }

  private async cancelExcept(
    wanted: ReadonlyMap<string, unknown>,
    pending: Iterable<string>,
  ): Promise<void> {
    this.placed = new Map([...this.placed].filter(([id]) => wanted.has(id)));
    for (const id of pending)
      if (!wanted.has(id)) await this.notifier.cancel(id);
  }
}
