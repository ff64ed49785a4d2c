import type { Feature } from '@app/navigation/routes';

export const gear: Feature = { screens: [], menu: [] };
