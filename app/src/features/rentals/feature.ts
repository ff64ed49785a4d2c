import type { Feature } from '@app/navigation/routes';

export const rentals: Feature = { screens: [], menu: [] };
