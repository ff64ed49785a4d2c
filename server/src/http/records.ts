import * as z from 'zod';

import { type Page, type RecordOf, recordSchemas } from '@gear-tracker/domain';

import {
  type Collection,
  findRecord,
  type Kind,
  listRecords,
} from '@server/spine/collection';

import type { Api } from './api';

export const cursorSchema = z
  .string()
  .regex(/^[\w.-]{0,500}$/, 'Send the cursor as you got it.');

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(1000, 'Ask for at most 1000 at a time.')
    .default(100),
  cursor: cursorSchema.optional(),
});

export const pageOf = <T>(record: z.ZodType<T>): z.ZodType<Page<T>> =>
  z.object({ data: z.array(record), next: z.string().nullable() });

/** `GET /things` and `GET /things/{id}`, for records that need no filters of their own. */
export function serveRecords<K extends Kind>(
  api: Api,
  url: string,
  collection: Collection<K>,
): void {
  const { kind, noun, permission } = collection;
  const schema = recordSchemas[kind] as z.ZodType as z.ZodType<RecordOf<K>>;
  api.read({
    url,
    summary: `List ${url.slice(1).replace('-', ' ')}`,
    permission,
    query: pageQuerySchema,
    reply: pageOf(schema),
    handle: (context, { query }) => listRecords(context, collection, query),
  });
  api.read({
    url: `${url}/:id`,
    summary: `Get one ${noun}`,
    permission,
    reply: schema,
    handle: (context, { id }) => findRecord(context, collection, id),
  });
}
