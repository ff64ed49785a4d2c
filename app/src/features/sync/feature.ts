import type { Feature } from '@app/navigation/routes';

export const sync: Feature = { screens: [], menu: [] };
