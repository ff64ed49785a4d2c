export type EventTab = 'gear' | 'crew' | 'tasks' | 'sync';

export type EventsRoutes = {
  Events: undefined;
  Event: { id: string; tab?: EventTab };
  /** Without an id it adds an event, on `day` (YYYY-MM-DD) if that is given. */
  EventForm: { id?: string; day?: string } | undefined;
  TaskForm: { eventId: string; id?: string };
};
