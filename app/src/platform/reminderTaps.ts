import type { DeviceReminder, Notifier } from './contracts';

type Handler = Parameters<Notifier['onReminder']>[0];

const handlers = new Set<Handler>();
/** A tap can come before the screens are up to hear it. */
let unheard: DeviceReminder | undefined;

export function reportTap(reminder: DeviceReminder): void {
  if (handlers.size === 0) unheard = reminder;
  handlers.forEach(handler => handler(reminder));
}

export const onReminder: Notifier['onReminder'] = handler => {
  handlers.add(handler);
  const waiting = unheard;
  unheard = undefined;
  if (waiting) handler(waiting);
  return () => void handlers.delete(handler);
};
