export const sharingRecordSchemas = {};
