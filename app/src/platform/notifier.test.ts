const reminder = {
  id: 'overdue/1',
  at: Date.now() + 3_600_000,
  title: 'Overdue',
  body: 'Lens <50mm> & cap',
  path: 'gear/1',
};

function launch(os: string, prepare = (_notifications: any) => {}) {
  jest.resetModules();
  require('react-native').Platform.OS = os;
  const { notifications } = require('../../test/native/notifyKit');
  prepare(notifications);
  return { notifications, notifier: require('./notifier').notifier };
}

test('schedules nothing until allowed, then one inexact alarm for each id', async () => {
  const { notifier, notifications } = launch('ios');
  await notifier.schedule(reminder);
  expect(await notifier.pendingIds()).toEqual([]);

  expect(await notifier.registerDevice()).toBe('granted');
  await notifier.schedule(reminder);
  await notifier.schedule({ ...reminder, at: reminder.at + 1 });
  expect([...notifications.pending.values()]).toMatchObject([
    { trigger: { timestamp: reminder.at + 1, alarmManager: { type: 1 } } },
  ]);

  await notifier.cancel(reminder.id);
  expect(await notifier.pendingIds()).toEqual([]);
});

test('a time that has passed shows at once, in place of the pending one', async () => {
  const { notifier, notifications } = launch('android');
  await notifier.registerDevice();
  await notifier.schedule(reminder);
  await notifier.schedule({ ...reminder, at: 0 });
  expect(await notifier.pendingIds()).toEqual([]);
  expect(notifications.shown).toMatchObject([
    { title: 'Overdue', body: 'Lens &#60;50mm&#62; &#38; cap' },
  ]);
});

test('on Android, permission counts as denied only after asking', async () => {
  const { notifier } = launch('android', system => {
    system.status = system.answer = 0;
  });
  expect(await notifier.permission()).toBe('unasked');
  expect(await notifier.registerDevice()).toBe('denied');
});

test('hears taps in the foreground, in the background and at launch', async () => {
  const { notifier, notifications } = launch('android');
  await notifier.registerDevice();
  await notifier.schedule(reminder);
  const { notification } = notifications.pending.get(reminder.id);
  const heard = jest.fn();
  notifier.onReminder(heard);
  await notifications.tap(notification, 'foreground');
  await notifications.tap(notification, 'background');
  expect(heard.mock.calls).toEqual([[reminder], [reminder]]);

  const next = launch('android', system => (system.launchedBy = notification));
  await next.notifier.permission();
  expect(await new Promise(next.notifier.onReminder)).toEqual(reminder);
});
