import * as z from 'zod';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (time: number): string => new Date(time).toISOString();
export const toIsoOrNull = (time: number | null): string | null =>
  time === null ? null : toIso(time);

// Wide enough for a phone whose clock was reset, and leaves room to add a zone or a loan's length.
const firstYear = 1900;
const lastYear = 2999;
const yearOutOfRange = `Give a year from ${firstYear} to ${lastYear}.`;

function hasUsableYear(iso: string): boolean {
  const year = Number(iso.slice(0, 4));
  return year >= firstYear && year <= lastYear;
}

export const instantSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Give a time with its zone, such as 2027-03-01T17:30:00Z.',
  })
  .refine(hasUsableYear, yearOutOfRange);

export const dateSchema = z.iso
  .date({ abort: true, error: 'Give a date, such as 2027-03-23.' })
  .refine(hasUsableYear, yearOutOfRange);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Give a time zone, such as Europe/Berlin.');

export interface Span {
  start: number;
  end: number;
}

/** Spans exclude their end, so back-to-back ones do not overlap. */
export const overlaps = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end;
