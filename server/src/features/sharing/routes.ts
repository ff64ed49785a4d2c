import type { Api } from '@server/http/api';

export function sharingRoutes(_api: Api): void {}
