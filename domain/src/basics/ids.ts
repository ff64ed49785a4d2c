import * as z from 'zod';

import { limits } from './limits';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const crockford = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Twelve upper-case characters keep a label's QR code at 25 modules. */
export function newId(length = 12): string {
  const bytes = crypto.getRandomValues(new Uint8Array(length));
  return Array.from(bytes, byte => crockford[byte % 32]).join('');
}

export const idPattern = '[0-9A-HJKMNP-TV-Za-hjkmnp-tv-z]{12}';

export const idSchema = z
  .string()
  .regex(new RegExp(`^${idPattern}$`), 'This is not an id.')
  .toUpperCase();

export const tooManyItems = `At most ${limits.itemsPerAction} items at a time.`;

export const idListSchema = z
  .array(idSchema)
  .max(limits.itemsPerAction, tooManyItems);

export const photoKeysSchema = z
  .array(idSchema)
  .max(limits.photosPerRecord, `At most ${limits.photosPerRecord} photos.`);
