import type { Feature } from '@app/navigation/routes';

export const library: Feature = { screens: [], menu: [] };
