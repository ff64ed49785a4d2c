import { expect, test } from 'vitest';

import { layOutDocument } from './flow';

const columns = [
  { title: 'Packed', tickBox: true },
  { title: 'Item', share: 5 },
  { title: 'Value', share: 2, align: 'right' },
];
const layOut = (...blocks) =>
  layOutDocument({ title: 'Manifest', paper: 'a4', blocks });
const textsOf = marks => marks.flatMap(mark => mark.text ?? []);
const find = (marks, text) => marks.find(mark => mark.text === text);

test('a long table repeats its header on numbered pages and loses no row', () => {
  const rows = Array.from({ length: 100 }, (_, n) => ['', `Lens ${n}`, '9.50']);
  const totals = [['', 'Total', '950.00']];
  const { pages } = layOut({ kind: 'table', columns, rows, totals });
  expect(pages).toHaveLength(3);
  pages.forEach((marks, index) =>
    expect(textsOf(marks)).toEqual(
      expect.arrayContaining(['Packed', 'Item', `Page ${index + 1} of 3`]),
    ),
  );
  const marks = pages.flat();
  expect(textsOf(marks).filter(text => text.startsWith('Lens'))).toEqual(
    rows.map(row => row[1]),
  );
  expect(marks.filter(mark => mark.kind === 'box')).toHaveLength(100);
  expect(find(marks, '950.00')).toMatchObject({ align: 'right', bold: true });
  expect(find(marks, '950.00').x).toBeCloseTo(192);
});

test('a cell taller than a page wraps in its column and goes on overleaf', () => {
  const rows = [['', 'word '.repeat(2000), '1.00']];
  const { pages } = layOut({ kind: 'table', columns, rows });
  const lines = pages.flat().filter(mark => mark.text?.startsWith('word'));
  expect(textsOf(lines).join(' ')).toBe(rows[0][1].trim());
  expect(Math.max(...lines.map(line => line.baseline))).toBeLessThan(279);
  expect(Math.max(...lines.map(line => line.x + line.width))).toBeLessThan(150);
});

test('addresses stand side by side, and text goes on below the longer', () => {
  const addresses = [
    { title: 'From', lines: ['North Rentals'] },
    { title: 'To', lines: ['Ada Films', '1 Quay Street\nLeith'] },
  ];
  const [marks] = layOut(
    { kind: 'addresses', addresses },
    { kind: 'text', lines: ['Thank you'] },
  ).pages;
  expect(find(marks, 'To').baseline).toBe(find(marks, 'From').baseline);
  expect(find(marks, 'Leith').x).toBeGreaterThan(105);
  expect(find(marks, 'Thank you').baseline).toBeGreaterThan(
    find(marks, 'Leith').baseline,
  );
});

test('a heading is on the same page as its first row, wherever it falls', () => {
  for (let length = 45; length < 62; length++) {
    const { pages } = layOut(
      { kind: 'text', lines: Array(length).fill('Note') },
      { kind: 'heading', text: 'Camera' },
      { kind: 'table', columns, rows: [['', 'Body', '1.00']] },
    );
    expect(textsOf(pages.find(marks => find(marks, 'Camera')))).toContain(
      'Body',
    );
  }
});
