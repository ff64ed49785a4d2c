import { dateSchema } from '../basics';
import { CellProblem, quotedCell } from './cells';
import type { DateOrder } from './contract';

/** A date such as 03/04/2027, in a file that does not show which comes first. */
export class UnclearDate extends CellProblem {}

const months = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const timeOfDay = /[T ]\d{1,2}:\d\d.*$/;
const yearFirst = /^(\d{4})([-/.]?)(\d\d?)\2(\d\d?)$/;
const yearLast = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d\d|\d{4})$/;
const dayThenName =
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-. ]+(?<name>[a-z]{3,9})[-., ]+(?<year>\d\d|\d{4})$/i;
const nameThenDay =
  /^(?<name>[a-z]{3,9})[-. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-, ]+(?<year>\d\d|\d{4})$/i;

const datePart = (text: string): string =>
  text.slice(0, 60).replace(timeOfDay, '').replace(/,$/, '');

/** The order that these dates show, as 23/04/2027 does. None if they disagree. */
export function dateOrderIn(texts: readonly string[]): DateOrder | undefined {
  const shown = new Set<DateOrder>();
  for (const text of texts) {
    const [, first, mark, second] = yearLast.exec(datePart(text)) ?? [];
    if (Number(second) > 12) shown.add('month_first');
    // Dates with dots start with the day wherever they are used.
    else if (Number(first) > 12 || mark === '.') shown.add('day_first');
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}

function yearMonthDay(text: string, order?: DateOrder): (string | undefined)[] {
  const iso = yearFirst.exec(text);
  if (iso) return [iso[1], iso[3], iso[4]];
  const named = (dayThenName.exec(text) ?? nameThenDay.exec(text))?.groups;
  if (named?.name) {
    const month = months.indexOf(named.name.slice(0, 3).toLowerCase()) + 1;
    return [named.year, String(month), named.day];
  }
  const [, first, , second, year] = yearLast.exec(text) ?? [];
  const settled = order ?? dateOrderIn([text]);
  const couldBeEither = Math.max(Number(first), Number(second)) <= 12;
  if (!order && couldBeEither && Number(first) !== Number(second)) {
    throw new UnclearDate(
      `${quotedCell(text)} could start with the day or the month. Choose the date order, or write it as year-month-day.`,
    );
  }
  return settled === 'month_first'
    ? [year, first, second]
    : [year, second, first];
}

/** The calendar date as written, whatever time or zone follows it. */
export function readDate(text: string, order?: DateOrder): string {
  const [year = '', month = '', day = ''] = yearMonthDay(datePart(text), order);
  const { data } = dateSchema.safeParse(
    `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
  if (!data)
    throw new CellProblem(
      `${quotedCell(text)} is not a date. Write it like 2027-03-23.`,
    );
  return data;
}
