import type { Api } from '@server/http/api';

export function mediaRoutes(_api: Api): void {}
