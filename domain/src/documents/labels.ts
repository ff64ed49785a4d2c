import { chunk } from '../basics';
import type { Item, Kit } from '../gear';
import type { Alignment, Area, Mark, PrintedDocument } from './marks';
import { labelCell, labelsPerPage, type LabelStock } from './stocks';
import {
  lineHeightOf,
  oneLine,
  setLines,
  type TextStyle,
  wrap,
  wrapAndCut,
} from './typeset';

export interface Label {
  payload: string;
  tag: string;
  name: string;
}

export const itemLabel = (item: Item): Label => ({
  payload: item.qrPayload,
  tag: item.assetTag,
  name: item.name,
});

export const kitLabel = (kit: Kit): Label => ({
  payload: kit.qrPayload,
  tag: 'KIT',
  name: kit.name,
});

/** Below this size a tag reads better on several lines than smaller still. */
const smallestOneLineTag = 6.5;
const mostNameLines = 4;

/** The largest setting in which the whole tag fits. */
function fitTag(
  tag: string,
  largest: number,
  room: Pick<Area, 'width' | 'height'>,
): { lines: string[]; style: TextStyle } {
  for (let points = largest; ; points *= 0.93) {
    const style = { points, bold: true };
    const lines = wrap(oneLine(tag), style, room.width);
    const readsWell = lines.length === 1 || points < smallestOneLineTag;
    if (readsWell && lines.length * lineHeightOf(style) <= room.height)
      return { lines, style };
  }
}

function setWords(label: Label, area: Area, align: Alignment): Mark[] {
  const isRoomy = area.width > 25 && area.height > 15;
  const nameStyle = { points: isRoomy ? 9 : 7 };
  const nameLine = lineHeightOf(nameStyle);
  const tag = fitTag(label.tag, isRoomy ? 14 : 10, {
    width: area.width,
    height: area.height - nameLine,
  });
  const tagHeight = tag.lines.length * lineHeightOf(tag.style);
  const nameLines = wrapAndCut(
    label.name,
    nameStyle,
    area.width,
    Math.min(mostNameLines, Math.floor((area.height - tagHeight) / nameLine)),
  );
  const spare = area.height - tagHeight - nameLines.length * nameLine;
  const y = area.y + (align === 'left' ? spare / 2 : 0);
  return [
    ...setLines(tag.lines, tag.style, { ...area, y }, align),
    ...setLines(nameLines, nameStyle, { ...area, y: y + tagHeight }, align),
  ];
}

/** The code stands beside the words on a wide label, and above them on a square one. */
function setLabel(label: Label, cell: Area, inset: number): Mark[] {
  const [x, y] = [cell.x + inset, cell.y + inset];
  const [width, height] = [cell.width - 2 * inset, cell.height - 2 * inset];
  const code = { kind: 'qr', payload: label.payload } as const;
  if (width > height * 1.3) {
    const size = Math.min(height, width * 0.48);
    const beside = { x: x + size, y, width: width - size - 0.5, height };
    return [
      { ...code, x, y: y + (height - size) / 2, size },
      ...setWords(label, beside, 'left'),
    ];
  }
  const size = height * 0.68;
  const below = { x, y: y + size, width, height: height - size };
  return [
    { ...code, x: x + (width - size) / 2, y, size },
    ...setWords(label, below, 'center'),
  ];
}

/** `start` is the first free cell of a part-used sheet, counting from 1. */
export function layOutLabels(
  labels: readonly Label[],
  stock: LabelStock,
  start = 1,
): PrintedDocument {
  const perPage = labelsPerPage(stock);
  if (!Number.isInteger(start) || start < 1 || start > perPage)
    throw new RangeError(`Start at a label from 1 to ${perPage}.`);
  const cells = [...Array<null>(start - 1).fill(null), ...labels];
  return {
    title: 'Labels',
    size: stock.page,
    pages: chunk(cells, perPage).map(page =>
      page.flatMap((label, index) =>
        label ? setLabel(label, labelCell(stock, index), stock.inset) : [],
      ),
    ),
  };
}

export const labelPageCount = (
  labelCount: number,
  stock: LabelStock,
  start = 1,
): number => Math.ceil((labelCount + start - 1) / labelsPerPage(stock));
