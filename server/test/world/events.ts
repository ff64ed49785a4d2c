import { inHours } from '../client';

export async function seed(admin) {
  const times = { start: inHours(2400), end: inHours(2408) };
  const event = await admin.post('/events', { name: 'Harbour', ...times });
  const item = await admin.addItem('EVENT1');
  const { data } = await admin.post(`/events/${event.id}/reservations`, {
    itemIds: [item.id],
  });
  const task = await admin.post('/tasks', {
    eventId: event.id,
    title: 'Charge',
  });
  return {
    ids: { event: event.id, reservation: data[0].id, task: task.id },
    routes: { 'POST /events': { body: times } },
  };
}
