import type { Feature } from '@app/navigation/routes';

export const team: Feature = { screens: [], menu: [] };
