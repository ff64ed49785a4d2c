import {
  isWestern,
  type Mark,
  mmPerPoint,
  type PrintedDocument,
  type QrMark,
  type Size,
  type TextMark,
} from '@gear-tracker/domain';

import { qrRuns } from './qrRuns';

const anchors = { left: 'start', center: 'middle', right: 'end' } as const;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

/** Drawings are in points: engines set text badly at the tiny sizes that millimetres give. */
const pt = (mm: number): number => Number((mm / mmPerPoint).toFixed(3));

/** Android takes a page size only in whole points. */
export const pageInPoints = ({ width, height }: Size): Size => ({
  width: Math.round(pt(width)),
  height: Math.round(pt(height)),
});

function textSvg(mark: TextMark): string {
  // Android has no Helvetica, so its stand-in is held to the width that was laid out.
  const fit = isWestern(mark.text)
    ? ` textLength="${pt(mark.width)}" lengthAdjust="spacingAndGlyphs"`
    : '';
  const font = `font-size="${pt(mark.size)}" font-weight="${mark.bold ? 700 : 400}"`;
  return `<text x="${pt(mark.x)}" y="${pt(mark.baseline)}" text-anchor="${anchors[mark.align]}" ${font}${fit}>${escaped(mark.text)}</text>`;
}

function qrSvg(mark: QrMark): string {
  const { side, runs } = qrRuns(mark.payload);
  const path = runs
    .map(({ x, y, length }) => `M${x} ${y}h${length}v1h-${length}z`)
    .join('');
  return `<path transform="translate(${pt(mark.x)} ${pt(mark.y)}) scale(${pt(mark.size / side)})" d="${path}"/>`;
}

function markSvg(mark: Mark): string {
  if (mark.kind === 'text') return textSvg(mark);
  if (mark.kind === 'qr') return qrSvg(mark);
  const across = `M${pt(mark.x)} ${pt(mark.y)}h${pt(mark.width)}`;
  const path =
    mark.kind === 'box'
      ? `${across}v${pt(mark.height)}h-${pt(mark.width)}z`
      : across;
  return `<path d="${path}" fill="none" stroke="#000" stroke-width="${pt(mark.thickness)}"/>`;
}

/**
 * One drawing a page. Each is exactly as wide as the paper, because iOS scales
 * what it prints to that width, and a little shorter, so that rounding never
 * spills onto a blank page.
 */
export function documentHtml({ title, size, pages }: PrintedDocument): string {
  const paper = pageInPoints(size);
  const [width, height] = [paper.width, paper.height - 2];
  const style = `
    @page { size: ${width}pt ${paper.height}pt; margin: 0 }
    html, body { margin: 0; width: ${width}pt; -webkit-text-size-adjust: none }
    svg { display: block; width: ${width}pt; height: ${height}pt; font-family: Helvetica, Arial, sans-serif }
    div + div { page-break-before: always }`;
  const body = pages
    .map(
      marks =>
        `<div><svg viewBox="0 0 ${width} ${height}">${marks.map(markSvg).join('')}</svg></div>`,
    )
    .join('');
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escaped(title)}</title><style>${style}</style></head><body>${body}</body></html>`;
}
