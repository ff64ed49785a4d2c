export const rentalRecordSchemas = {};
