import { describe, expect, test } from 'vitest';

import { layOutLabels } from './labels';
import { alignmentShare, lineBox } from './marks';
import { defaultLabelStock, labelCell, labelStocks } from './stocks';

const label = (tag, name = 'Lens') => ({ payload: `gear:W:${tag}`, tag, name });
const textsOf = (marks, bold) =>
  marks.filter(mark => mark.bold === bold).map(mark => mark.text);

function areaOf(mark) {
  if (mark.kind === 'qr')
    return { x: mark.x, y: mark.y, width: mark.size, height: mark.size };
  return {
    x: mark.x - mark.width * alignmentShare[mark.align],
    y: mark.baseline - mark.size * lineBox.baseline,
    width: mark.width,
    height: mark.size * lineBox.height,
  };
}

function overlap(a, b) {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, across) * Math.max(0, down);
}

describe.each(Object.values(labelStocks))('$name', stock => {
  test('its cells are centred on the page', () => {
    const last = labelCell(stock, stock.rows * stock.columns - 1);
    const right = stock.page.width - last.x - last.width;
    const bottom = stock.page.height - last.y - last.height;
    expect(right).toBeCloseTo(stock.origin.x, 0);
    expect(bottom).toBeCloseTo(stock.origin.y, 0);
  });

  test.each([
    ['a long name', label('A1', 'Wide angle '.repeat(11))],
    ['a long tag', label('CAM-2027-WAREHOUSE-000123')],
    ['the longest of both', label('W'.repeat(200), 'W'.repeat(200))],
    ['other scripts', label('東京-1', '東京 Ünï 🎥 '.repeat(9))],
  ])('%s stays in the cell, off the code, with the tag whole', (_, one) => {
    const [marks] = layOutLabels([one], stock).pages;
    const [code, ...lines] = marks.map(areaOf);
    for (const area of [code, ...lines])
      expect(overlap(area, labelCell(stock, 0))).toBeCloseTo(
        area.width * area.height,
      );
    for (const line of lines) expect(overlap(line, code)).toBeCloseTo(0);
    expect(textsOf(marks, true).join('')).toBe(one.tag);
    expect(textsOf(marks, false)).not.toEqual([]);
    // 25 modules and the quiet zone, at a size that phones read with ease.
    expect(code.width / 33).toBeGreaterThan(0.5);
  });
});

test('a long name is cut between characters, and says so', () => {
  const family = '👨‍👩‍👧';
  const [marks] = layOutLabels(
    [label('A1', family.repeat(24))],
    labelStocks.averyL7651,
  ).pages;
  expect(textsOf(marks, false).join('').replaceAll(family, '').trim()).toBe(
    '…',
  );
});

test('a part-used sheet is filled before the next begins', () => {
  const { pages } = layOutLabels(
    ['A1', 'A2', 'A3'].map(tag => label(tag)),
    labelStocks.avery5160,
    29,
  );
  const corners = pages.map(marks =>
    marks
      .filter(mark => mark.kind === 'qr')
      .map(({ x, y }) => [Math.round(x), Math.round(y)]),
  );
  expect(corners).toEqual([
    [
      [76, 243],
      [146, 243],
    ],
    [[6, 14]],
  ]);
});

test.each([0, 31, 1.5])('there is no cell %s on a sheet of 30', start => {
  expect(() => layOutLabels([], labelStocks.avery5160, start)).toThrow(
    'from 1 to 30',
  );
});

test('the default stock follows the paper of the region', () => {
  expect(['en-US', 'fr-CA', 'en-GB', 'ca-ES'].map(defaultLabelStock)).toEqual([
    'avery5160',
    'avery5160',
    'averyL7160',
    'averyL7160',
  ]);
});
