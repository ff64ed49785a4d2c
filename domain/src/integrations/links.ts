import * as z from 'zod';

import { instantSchema } from '../basics';

export const toolSchema = z.enum(['asana', 'basecamp']);
export type Tool = z.infer<typeof toolSchema>;

export const toolNames: Record<Tool, string> = {
  asana: 'Asana',
  basecamp: 'Basecamp',
};

export const connectionSchema = z.object({
  tool: toolSchema,
  accountName: z
    .string()
    .nullable()
    .describe('Null while it is not connected.'),
  available: z
    .boolean()
    .describe('False while the server lacks the settings for it.'),
});
export type Connection = z.infer<typeof connectionSchema>;

export const asanaTokenSchema = z.object({
  token: z
    .string()
    .trim()
    .regex(/^[!-~]{1,500}$/, 'Paste a personal access token from Asana.'),
});

export const newLinkSchema = z.object({
  tool: toolSchema,
  project: z.string().regex(/^[\w-]{1,100}$/, 'Choose a project.'),
});
export type NewLink = z.infer<typeof newLinkSchema>;

export const linkStateSchema = z.object({
  externalLink: z
    .object({
      tool: toolSchema,
      externalId: z.string(),
      name: z.string(),
      lastSyncAt: instantSchema.nullable(),
      error: z.string().nullable(),
    })
    .nullable(),
  connectedTools: z.array(toolSchema),
});
export type LinkState = z.infer<typeof linkStateSchema>;
