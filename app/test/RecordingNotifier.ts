import type {
  DeviceReminder,
  Notifier,
  PermissionState,
} from '../src/platform/contracts';

/** A notifier with its own clock, which records what it fires. */
export class RecordingNotifier implements Notifier {
  readonly pending = new Map<string, DeviceReminder>();
  readonly fired: DeviceReminder[] = [];
  /** What the user says when asked. */
  answer: PermissionState = 'granted';
  private readonly handlers = new Set<(reminder: DeviceReminder) => void>();
  private state: PermissionState;
  private now: number;

  constructor(state: PermissionState = 'granted', now = Date.now()) {
    this.state = state;
    this.now = now;
  }

  async permission() {
    return this.state;
  }

  async registerDevice() {
    if (this.state === 'unasked') this.state = this.answer;
    return this.state;
  }

  onReminder(handler: (reminder: DeviceReminder) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async schedule(reminder: DeviceReminder) {
    if (this.state !== 'granted') return;
    this.pending.set(reminder.id, reminder);
    this.advanceTo(this.now);
  }

  async cancel(id: string) {
    this.pending.delete(id);
  }

  async pendingIds() {
    return [...this.pending.keys()];
  }

  advanceTo(now: number) {
    this.now = now;
    const due = [...this.pending.values()].filter(({ at }) => at <= now);
    for (const reminder of due.sort((a, b) => a.at - b.at)) {
      this.pending.delete(reminder.id);
      this.fired.push(reminder);
    }
  }

  tap(reminder: DeviceReminder) {
    this.handlers.forEach(handler => handler(reminder));
  }
}
