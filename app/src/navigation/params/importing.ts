export type ImportingRoutes = { Import: undefined };
