/* global self */
// Runs in the service worker, through which phones' browsers show reminders.

async function open(reminder) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) {
    return self.clients.openWindow(self.registration.scope + reminder.path);
  }
  tab.postMessage({ tappedReminder: reminder });
  return tab.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
