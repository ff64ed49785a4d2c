import type { DeviceReminder, Notifier, PermissionState } from './contracts';
import { onReminder, reportTap } from './reminderTaps';

/** Timers overflow after 25 days and stand still while a computer sleeps. */
const LONGEST_WAIT_MS = 60_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();

async function permission(): Promise<PermissionState> {
  // Safari on an iPhone has notifications only once the app is on the Home Screen.
  if (!('Notification' in window)) return 'denied';
  const state = Notification.permission;
  return state === 'default' ? 'unasked' : state;
}

async function show(reminder: DeviceReminder): Promise<void> {
  // With one tag, the notifications of several tabs are one.
  const options = { body: reminder.body, tag: reminder.id, data: reminder };
  try {
    const notification = new Notification(reminder.title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      reportTap(reminder);
    };
  } catch {
    // Phones' browsers notify only through the service worker.
    const worker = await navigator.serviceWorker.getRegistration();
    await worker?.showNotification(reminder.title, options);
  }
}

function stopTimer(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function showWhenDue(reminder: DeviceReminder): void {
  stopTimer(reminder.id);
  const wait = Math.min(reminder.at - Date.now(), LONGEST_WAIT_MS);
  if (wait > 0)
    timers.set(reminder.id, setTimeout(showWhenDue, wait, reminder));
  else show(reminder).catch(() => undefined);
}

// Sent by public/reminder-taps.js.
navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.tappedReminder) reportTap(data.tappedReminder);
});

export const notifier: Notifier = {
  permission,
  onReminder,

  async registerDevice() {
    if ((await permission()) === 'unasked') {
      await Notification.requestPermission();
    }
    return permission();
  },

  async schedule(reminder) {
    if ((await permission()) === 'granted') showWhenDue(reminder);
  },

  cancel: async id => stopTimer(id),
  pendingIds: async () => [...timers.keys()],
};
