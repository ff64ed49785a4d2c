import * as z from 'zod';

import { limits } from './limits';

const text = (max: number, missing: string): z.ZodString =>
  z
    .string(missing)
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine(value => !value.includes('\0'), 'Remove the NUL character.');

export const lineSchema = text(limits.nameLength, 'Enter text.');
export const noteSchema = text(limits.noteLength, 'Enter text.');
export const nameSchema = text(limits.nameLength, 'Enter a name.').min(
  1,
  'Enter a name.',
);

/** A line that may be left out; blank means none. */
export const optionalLineSchema = lineSchema
  .nullable()
  .transform(value => value || null)
  .optional();

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long.')
  .regex(
    z.regexes.html5Email,
    'Enter an email address, such as sam@example.com.',
  );

const plainAscii = /^[ -~]*$/;

/** Equal for texts that differ only in case or Unicode form. */
export function matchKey(value: string): string {
  const trimmed = value.trim();
  return plainAscii.test(trimmed)
    ? trimmed.toLowerCase()
    : trimmed.normalize('NFKC').toUpperCase().toLowerCase();
}

/** Like `matchKey`, and without accents. */
export function searchKey(value: string): string {
  const key = matchKey(value);
  return plainAscii.test(key)
    ? key
    : key.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

export const searchWords = (query: string): string[] =>
  searchKey(query).split(/\s+/).filter(Boolean);

export const hasAllWords = (key: string, words: readonly string[]): boolean =>
  words.every(word => key.includes(word));

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "A, B, C and 4 more". */
export function listSome(
  names: readonly string[],
  most = 3,
  separator = ', ',
): string {
  const shown = names.slice(0, most).join(separator);
  return names.length > most
    ? `${shown} and ${names.length - most} more`
    : shown;
}
