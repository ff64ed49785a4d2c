import type { Api } from '@server/http/api';

export function eventRoutes(_api: Api): void {}
