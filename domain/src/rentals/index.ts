import { clientSchema } from './clients';

export * from './clients';
export * from './invoices';
export * from './orders';
export * from './pricing';

/** Orders and invoices grow with the years, so devices page through them instead. */
export const rentalRecordSchemas = { clients: clientSchema };
