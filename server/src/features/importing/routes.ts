import type { Api } from '@server/http/api';

export function importRoutes(_api: Api): void {}
