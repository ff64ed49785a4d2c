import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';

import type { DeviceReminder, Notifier, PermissionState } from './contracts';
import { onReminder, reportTap } from './reminderTaps';

/** The library refuses a trigger whose time has passed when it gets there. */
const TOO_NEAR_MS = 2000;

/** Android reads "denied" before the first request too. */
let asked = false;

async function permission(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  return Platform.OS === 'android' && !asked ? 'unasked' : 'denied';
}

async function toNotification(reminder: DeviceReminder): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: 'Gear reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id: reminder.id,
    title: asPlainText(reminder.title),
    body: asPlainText(reminder.body),
    data: { reminder: JSON.stringify(reminder) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** On Android the library reads titles and bodies as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`)
    : text;
}

function open(notification: Notification | undefined): void {
  const reminder = notification?.data?.reminder;
  if (typeof reminder === 'string') reportTap(JSON.parse(reminder));
}

async function hear({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) open(detail.notification);
}

notifee.onForegroundEvent(hear);
notifee.onBackgroundEvent(hear);
// iOS sends the tap that launched the app as an event.
if (Platform.OS === 'android') {
  void notifee.getInitialNotification().then(tap => open(tap?.notification));
}

export const notifier: Notifier = {
  permission,
  onReminder,

  async registerDevice() {
    await notifee.requestPermission();
    asked = true;
    return permission();
  },

  async schedule(reminder) {
    if ((await permission()) !== 'granted') return;
    const notification = await toNotification(reminder);
    if (reminder.at - Date.now() < TOO_NEAR_MS) {
      await notifee.cancelTriggerNotification(reminder.id);
      await notifee.displayNotification(notification);
      return;
    }
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      // Exact alarms need a permission that Android 14 withholds.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  cancel: id => notifee.cancelTriggerNotification(id),
  pendingIds: () => notifee.getTriggerNotificationIds(),
};
