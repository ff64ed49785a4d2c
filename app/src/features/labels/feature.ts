import type { Feature } from '@app/navigation/routes';

export const labels: Feature = { screens: [], menu: [] };
