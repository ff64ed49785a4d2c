import type { Feature } from '@app/navigation/routes';

export const integrations: Feature = { screens: [], menu: [] };
