import type { Api } from '@server/http/api';

export function integrationRoutes(_api: Api): void {}
