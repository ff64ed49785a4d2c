import currencies from 'country-to-currency';

import type { NewWorkspace } from '@gear-tracker/domain';

/** The device's time zone, and the currency of its region where it names one. */
export function deviceDefaults(): Omit<NewWorkspace, 'name'> {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const region = /-([A-Z]{2})\b/.exec(locale)?.[1];
  return { timeZone, currency: currencies[region as keyof typeof currencies] };
}
