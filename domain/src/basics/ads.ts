import * as z from 'zod';

import { lineSchema, nameSchema } from './text';

export const adSchema = z.object({
  title: nameSchema,
  text: lineSchema,
  link: z
    .string()
    .max(2000)
    .regex(
      /^(https:\/\/\S+|\/(?!\/)[\w/-]*)$/,
      'Give an https address, or a path in the app such as /labels.',
    )
    .optional(),
});
export type Ad = z.infer<typeof adSchema>;
