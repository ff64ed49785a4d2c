export { ReminderOffer } from './ReminderOffer';
export { useDeviceReminders } from './useDeviceReminders';
