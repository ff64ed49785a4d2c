export type EventsRoutes = Record<never, never>;
