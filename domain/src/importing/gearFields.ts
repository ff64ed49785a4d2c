import { limits, matchKey } from '../basics';
import type { Condition, Item } from '../gear';
import { currencyOfSign, readAmount } from './amounts';
import { type Cell, CellProblem, cellText, quotedCell } from './cells';
import {
  type DateOrder,
  type ImportField,
  importFieldLabels,
} from './contract';
import { readDate } from './dates';

/** What one row says. A blank cell says nothing. */
export interface GearFields {
  name?: string;
  assetTag?: string;
  serial?: string;
  brand?: string;
  model?: string;
  category?: string;
  location?: string;
  kit?: string;
  condition?: Condition;
  value?: string;
  currency?: string;
  ownership?: Item['ownership'];
  rentalReturnDate?: string;
  retired?: boolean;
}

/** What the file as a whole says about its cells. */
export interface Conventions {
  /** For amounts that name no currency. */
  currency: string;
  decimalMarks: ReadonlySet<string>;
  dateOrder: DateOrder | undefined;
}

const noValue = /^(#?n\/a|na|null|none|nan|\\n|[-–—])$/i;
/** Lost characters, or a Greek, Cyrillic, Hebrew or Thai letter in a Latin word, as in "Bόro". */
const damagedText =
  /[\0\x80-\x9f\uFFFD]|[a-z]{2}[\u0370-\u05ff\u0e00-\u0e7f]|[\u0370-\u05ff\u0e00-\u0e7f][a-z]{2}/;
const shortenedNumber = /^\d[.,]\d+E\+\d+$/i;

function readLine(text: string): string {
  if (text.length > limits.nameLength)
    throw new CellProblem(`Use at most ${limits.nameLength} characters.`);
  if (damagedText.test(text)) {
    throw new CellProblem(
      `${quotedCell(text)} has a damaged character. Retype it, and save the file as CSV UTF-8.`,
    );
  }
  return text;
}

function readCode(text: string): string {
  if (shortenedNumber.test(text)) {
    throw new CellProblem(
      `A spreadsheet shortened this to ${quotedCell(text)}. Format the column as text and enter it again.`,
    );
  }
  return readLine(text);
}

/** Each choice's first word is the one that an error suggests. */
function oneOf<T>(choices: [T, string[]][]): (text: string) => T {
  return text => {
    const word = matchKey(text).replace(/[\s_-]+/g, ' ');
    const choice = choices.find(([, words]) => words.includes(word));
    if (choice) return choice[0];
    const known = choices.map(([, words]) => words[0]).join(', ');
    throw new CellProblem(`${quotedCell(text)} is not one of: ${known}.`);
  };
}

const readCondition = oneOf<Condition>([
  ['new', ['new', 'like new', 'mint', 'neu']],
  ['good', ['good', 'very good', 'excellent', 'ok', 'gut']],
  ['fair', ['fair', 'used', 'worn']],
  ['poor', ['poor', 'bad', 'damaged']],
]);
const readOwnership = oneOf<Item['ownership']>([
  ['owned', ['owned', 'own']],
  ['rented_in', ['rented in', 'rented', 'rental', 'hired']],
  ['borrowed', ['borrowed']],
]);
const readYesOrNo = oneOf([
  [true, ['yes', 'y', 'true', '1', 'x', 'ja', 'wahr']],
  [false, ['no', 'n', 'false', '0', 'nein', 'falsch']],
]);

function readCurrency(sign: string, expected: string): string {
  const currency = currencyOfSign(sign, expected);
  if (!currency)
    throw new CellProblem(
      `${quotedCell(sign)} is not a currency. Use a code, such as EUR.`,
    );
  return currency;
}

export function readGearFields(
  cellOf: (field: ImportField) => Cell,
  conventions: Conventions,
): GearFields {
  function read<T>(
    field: ImportField,
    reader: (text: string) => T,
  ): T | undefined {
    const text = cellText(cellOf(field));
    const isIdentity = field === 'name' || field === 'assetTag';
    if (!text || (!isIdentity && noValue.test(text))) return undefined;
    try {
      return reader(text);
    } catch (error) {
      if (error instanceof CellProblem)
        error.message = `${importFieldLabels[field]}: ${error.message}`;
      throw error;
    }
  }

  const stated = read('currency', text =>
    readCurrency(text, conventions.currency),
  );
  const money = read('value', text => {
    const { value, sign } = readAmount(
      cellOf('value'),
      conventions.decimalMarks,
    );
    const currency = sign
      ? readCurrency(sign, stated ?? conventions.currency)
      : stated;
    if (stated && currency !== stated)
      throw new CellProblem(`${quotedCell(text)} is not in ${stated}.`);
    return { value, currency };
  });
  return {
    name: read('name', readLine),
    assetTag: read('assetTag', readCode),
    serial: read('serial', readCode),
    brand: read('brand', readLine),
    model: read('model', readLine),
    category: read('category', readLine),
    location: read('location', readLine),
    kit: read('kit', readLine),
    condition: read('condition', readCondition),
    value: money?.value,
    currency: money?.currency ?? stated,
    ownership: read('ownership', readOwnership),
    rentalReturnDate: read('rentalReturnDate', text =>
      readDate(text, conventions.dateOrder),
    ),
    retired: read('retired', readYesOrNo),
  };
}
