import { conditions } from '@gear-tracker/domain';

import { capitalized } from './time';

export const conditionOptions = conditions.map(id => ({
  id,
  title: capitalized(id),
}));
