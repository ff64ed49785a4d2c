import helvetica from './helvetica.json';
import {
  type Alignment,
  alignmentShare,
  type Area,
  lineBox,
  mmPerPoint,
  type TextMark,
} from './marks';

export interface TextStyle {
  points: number;
  bold?: boolean;
}

const positions = new Map(
  Array.from(helvetica.characters, (character, index) => [character, index]),
);

// What reads as one character: a flag, or a letter or emoji with all that attaches to it.
const clusterPattern =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d[^])*/gu;
const clustersOf = (text: string): string[] => text.match(clusterPattern) ?? [];

/** Whether the Helvetica built into every PDF reader has all of these characters. */
export const isWestern = (text: string): boolean =>
  Array.from(text).every(character => positions.has(character));

/** The text with a space for each character that Helvetica lacks. */
export const westernPart = (text: string): string =>
  Array.from(text, character =>
    positions.has(character) ? character : ' ',
  ).join('');

function emsOf(cluster: string, bold = false): number {
  const position =
    positions.get(cluster) ?? positions.get(cluster.normalize('NFD').charAt(0));
  const widths = bold ? helvetica.bold : helvetica.regular;
  if (position !== undefined) return (widths[position] ?? 0) / 1000;
  const code = cluster.codePointAt(0) ?? 0;
  const isAlphabet = code < 0x900;
  const isSymbol = (code >= 0x2190 && code < 0x2c00) || code > 0xffff;
  return isAlphabet ? 0.72 : isSymbol ? 1.3 : 1;
}

export function widthOf(text: string, { points, bold }: TextStyle): number {
  const ems = clustersOf(text).reduce((sum, one) => sum + emsOf(one, bold), 0);
  return ems * points * mmPerPoint;
}

export const lineHeightOf = ({ points }: TextStyle): number =>
  points * mmPerPoint * lineBox.height;

export const oneLine = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

type Splitter = (word: string) => string[];
const afterHyphens: Splitter = word => word.match(/[^-]*-|[^-]+/g) ?? [];

function wrapParagraph(text: string, style: TextStyle, most: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  function add(piece: string, width: number): void {
    if (line && used + width > most) {
      lines.push(line.trimEnd());
      line = '';
      used = 0;
    }
    line += piece;
    used += width;
  }
  function addWord(word: string, splitters: readonly Splitter[]): void {
    const width = widthOf(word, style);
    const [split, ...finer] = splitters;
    if (width <= most || !split) add(word, width);
    else for (const piece of split(word)) addWord(piece, finer);
  }
  for (const word of oneLine(text).split(' ')) {
    addWord(word, [afterHyphens, clustersOf]);
    line += ' ';
    used += widthOf(' ', style);
  }
  return [...lines, line.trimEnd()];
}

/** Breaks at line ends and spaces, and inside a word only when it is wider than a line. */
export const wrap = (text: string, style: TextStyle, width: number): string[] =>
  text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, style, width));

/** Like `wrap`, ending in an ellipsis where the text needs more lines than it may have. */
export function wrapAndCut(
  text: string,
  style: TextStyle,
  width: number,
  mostLines: number,
): string[] {
  const lines = wrap(oneLine(text), style, width);
  if (lines.length <= mostLines) return lines;
  if (mostLines < 1) return [];
  let room = width - widthOf('…', style);
  const last = clustersOf(lines.slice(mostLines - 1, mostLines + 1).join(' '))
    .filter(cluster => (room -= widthOf(cluster, style)) >= 0)
    .join('');
  return [...lines.slice(0, mostLines - 1), `${last.trimEnd()}…`];
}

/** Stacks lines downward from the top of a column. */
export function setLines(
  lines: readonly string[],
  style: TextStyle,
  column: Omit<Area, 'height'>,
  align: Alignment = 'left',
): TextMark[] {
  const size = style.points * mmPerPoint;
  return lines
    .map((text, index): TextMark => ({
      kind: 'text',
      text,
      x: column.x + column.width * alignmentShare[align],
      baseline: column.y + size * (index * lineBox.height + lineBox.baseline),
      align,
      width: widthOf(text, style),
      size,
      bold: style.bold ?? false,
    }))
    .filter(mark => mark.text !== '');
}
