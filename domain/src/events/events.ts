import * as z from 'zod';

import { idSchema, instantSchema } from '../basics';

export const eventSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  start: instantSchema,
  end: instantSchema,
  loadOutAt: instantSchema,
  place: z.string(),
  crew: z.array(z.object({ memberId: idSchema, label: z.string() })),
});
export type ProductionEvent = z.infer<typeof eventSchema>;
