import type { Api } from '@server/http/api';

export function rentalRoutes(_api: Api): void {}
