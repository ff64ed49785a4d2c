// A printed document, as both platforms draw it. Every length is in millimetres,
// measured from the page's top left corner.

export const mmPerPoint = 25.4 / 72;

export interface Size {
  width: number;
  height: number;
}

export interface Area extends Size {
  x: number;
  y: number;
}

export const papers = {
  letter: { width: 215.9, height: 279.4 },
  a4: { width: 210, height: 297 },
} as const satisfies Record<string, Size>;
export type Paper = keyof typeof papers;

const letterRegions = /[-_](US|CA|MX|PR|PH|CL|CO|VE|CR|GT|PA|SV|NI|BZ)\b/i;

/** The paper in use where a locale such as `en-US` is. */
export const paperFor = (locale: string): Paper =>
  letterRegions.test(locale) ? 'letter' : 'a4';

export type Alignment = 'left' | 'center' | 'right';

/** How much of a line's width lies left of the point it is aligned on. */
export const alignmentShare = { left: 0, center: 0.5, right: 1 } as const;

/** A line's height, and its baseline's depth, as multiples of the text size. */
export const lineBox = { height: 1.25, baseline: 0.95 } as const;

/** One line of Helvetica. */
export interface TextMark {
  kind: 'text';
  text: string;
  /** The left end, the middle or the right end, as `align` says. */
  x: number;
  baseline: number;
  align: Alignment;
  /** Exact for Western text, and a generous guess for other scripts. */
  width: number;
  size: number;
  bold: boolean;
}

/** A square that holds the code and its quiet zone. */
export interface QrMark {
  kind: 'qr';
  payload: string;
  x: number;
  y: number;
  size: number;
}

/** A level line. */
export interface RuleMark {
  kind: 'rule';
  x: number;
  y: number;
  width: number;
  thickness: number;
}

/** An outline. */
export interface BoxMark extends Area {
  kind: 'box';
  thickness: number;
}

export type Mark = TextMark | QrMark | RuleMark | BoxMark;

export interface PrintedDocument {
  /** Also names the file. */
  title: string;
  size: Size;
  pages: Mark[][];
}
