import type { Feature } from '@app/navigation/routes';

export const sharing: Feature = { screens: [], menu: [] };
