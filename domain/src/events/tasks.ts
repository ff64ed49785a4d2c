export const taskRecordSchemas = {};
