export type SharingRoutes = Record<never, never>;
