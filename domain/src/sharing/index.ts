import { borrowRequestSchema } from './borrowRequests';
import { shareSchema } from './shares';

export * from './borrowRequests';
export * from './shares';

export const sharingRecordSchemas = {
  shares: shareSchema,
  borrowRequests: borrowRequestSchema,
};
