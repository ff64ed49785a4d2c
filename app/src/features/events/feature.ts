import type { Feature } from '@app/navigation/routes';

export const events: Feature = { screens: [], menu: [] };
