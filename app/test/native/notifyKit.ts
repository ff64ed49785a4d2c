type Observer = (event: { type: number; detail: object }) => unknown;

export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
};
export const EventType = { DISMISSED: 0, PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };
export const AlarmType = { SET_AND_ALLOW_WHILE_IDLE: 1 };
export const AndroidImportance = { HIGH: 4 };

const observers: { foreground?: Observer; background?: Observer } = {};

export const notifications = {
  status: AuthorizationStatus.NOT_DETERMINED,
  /** What the user says when asked. */
  answer: AuthorizationStatus.AUTHORIZED,
  channels: new Set<string>(),
  pending: new Map<string, { notification: any; trigger: any }>(),
  shown: [] as any[],
  /** The one whose tap started the app. */
  launchedBy: null as object | null,
  tap: (notification: object, appIn: keyof typeof observers = 'foreground') =>
    observers[appIn]?.({ type: EventType.PRESS, detail: { notification } }),
};

function requireChannel(notification: any) {
  if (!notifications.channels.has(notification.android.channelId)) {
    throw new Error('The channel does not exist.');
  }
}

export default {
  getNotificationSettings: async () => ({
    authorizationStatus: notifications.status,
  }),
  async requestPermission() {
    notifications.status = notifications.answer;
    return { authorizationStatus: notifications.status };
  },
  async createChannel({ id }: { id: string }) {
    notifications.channels.add(id);
    return id;
  },
  async displayNotification(notification: any) {
    requireChannel(notification);
    notifications.shown.push(notification);
  },
  async createTriggerNotification(notification: any, trigger: any) {
    requireChannel(notification);
    if (trigger.timestamp <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    notifications.pending.set(notification.id, { notification, trigger });
  },
  cancelTriggerNotification: async (id: string) =>
    void notifications.pending.delete(id),
  getTriggerNotificationIds: async () => [...notifications.pending.keys()],
  async getInitialNotification() {
    const notification = notifications.launchedBy;
    notifications.launchedBy = null;
    return notification && { notification };
  },
  onForegroundEvent: (observer: Observer) => (observers.foreground = observer),
  onBackgroundEvent: (observer: Observer) => (observers.background = observer),
};
