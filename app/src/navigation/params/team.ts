export type TeamRoutes = Record<never, never>;
