import type { Feature } from '@app/navigation/routes';

import { EventFormScreen } from './screens/EventFormScreen';
import { EventScreen } from './screens/EventScreen';
import { EventsScreen } from './screens/EventsScreen';
import { TaskFormScreen } from './screens/TaskFormScreen';

export const events: Feature = {
  screens: [
    { name: 'Events', path: 'events', component: EventsScreen },
    { name: 'Event', path: 'events/:id', component: EventScreen },
    {
      name: 'EventForm',
      path: 'events/edit',
      component: EventFormScreen,
      modal: true,
    },
    {
      name: 'TaskForm',
      path: 'events/:eventId/task',
      component: TaskFormScreen,
      modal: true,
    },
  ],
  menu: [
    {
      label: 'Events',
      icon: 'calendar',
      hue: 'red',
      group: 'Production',
      route: 'Events',
    },
  ],
};
