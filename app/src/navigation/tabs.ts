import type { IconName } from '@app/components';

import type { TabRoutes } from './routes';

export const tabs: readonly {
  name: keyof TabRoutes;
  label: string;
  icon: IconName;
  path: string;
}[] = [
  { name: 'Home', label: 'Home', icon: 'home', path: '' },
  { name: 'Gear', label: 'Gear', icon: 'video', path: 'gear' },
  { name: 'Scan', label: 'Scan', icon: 'qrcode-scan', path: 'scan' },
  {
    name: 'WhoHasWhat',
    label: 'Who has what',
    icon: 'account-group',
    path: 'who-has-what',
  },
  { name: 'More', label: 'More', icon: 'dots-horizontal', path: 'more' },
];
