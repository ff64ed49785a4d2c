export type IntegrationsRoutes = Record<never, never>;
