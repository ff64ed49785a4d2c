export type LibraryRoutes = Record<never, never>;
