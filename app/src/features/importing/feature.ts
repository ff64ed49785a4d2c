import type { Feature } from '@app/navigation/routes';

export const importing: Feature = { screens: [], menu: [] };
