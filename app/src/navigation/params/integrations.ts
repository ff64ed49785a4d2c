export type IntegrationsRoutes = { Integrations: undefined };
