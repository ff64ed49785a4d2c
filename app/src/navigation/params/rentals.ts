export type RentalsRoutes = Record<never, never>;
