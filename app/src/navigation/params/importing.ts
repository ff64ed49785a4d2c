export type ImportingRoutes = Record<never, never>;
