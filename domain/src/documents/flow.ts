import { type Mark, type Paper, papers, type PrintedDocument } from './marks';
import { PageFlow, pageMargin } from './PageFlow';
import { flowTable, type Table, tableOpening } from './table';
import {
  lineHeightOf,
  setLines,
  type TextStyle,
  wrap,
  wrapAndCut,
} from './typeset';

export interface Address {
  title: string;
  lines: readonly string[];
}

export type Block =
  | { kind: 'heading'; text: string }
  | { kind: 'text'; lines: readonly string[] }
  | { kind: 'addresses'; addresses: readonly Address[] }
  | ({ kind: 'table' } & Table);

export interface FlowingDocument {
  title: string;
  paper: Paper;
  blocks: readonly Block[];
}

const styles = {
  title: { points: 20, bold: true },
  heading: { points: 12, bold: true },
  body: { points: 10 },
  strong: { points: 10, bold: true },
  footer: { points: 8 },
} satisfies Record<string, TextStyle>;
const blockGap = 5;
const addressGap = 8;

function flowText(flow: PageFlow, text: string, style: TextStyle): void {
  for (const line of wrap(text, style, flow.width))
    flow.place(lineHeightOf(style), area => setLines([line], style, area));
}

function flowAddresses(flow: PageFlow, addresses: readonly Address[]): void {
  const pitch = (flow.width + addressGap) / addresses.length;
  const width = pitch - addressGap;
  const styled = (text: string, style: TextStyle): [string, TextStyle][] =>
    wrap(text, style, width).map(line => [line, style]);
  const columns = addresses.map(({ title, lines }) => [
    ...styled(title, styles.strong),
    ...styled(lines.join('\n'), styles.body),
  ]);
  const depth = Math.max(0, ...columns.map(column => column.length));
  for (let row = 0; row < depth; row++) {
    flow.place(lineHeightOf(styles.body), ({ x, y }) =>
      columns.flatMap((column, at) => {
        const [line = '', style = styles.body] = column[row] ?? [];
        return setLines([line], style, { x: x + at * pitch, y, width });
      }),
    );
  }
}

function flowBlock(flow: PageFlow, block: Block): void {
  switch (block.kind) {
    case 'heading':
      flow.reserve(lineHeightOf(styles.heading) + tableOpening);
      return flowText(flow, block.text, styles.heading);
    case 'text':
      return flowText(flow, block.lines.join('\n'), styles.body);
    case 'addresses':
      return flowAddresses(flow, block.addresses);
    case 'table':
      return flowTable(flow, block);
  }
}

function footer(flow: PageFlow, title: string, page: number): Mark[] {
  const { x, width } = flow;
  const area = { x, y: pageMargin + flow.height + 4, width };
  const count = `Page ${page} of ${flow.pages.length}`;
  const name = wrapAndCut(title, styles.footer, width * 0.8, 1);
  return [
    ...setLines(name, styles.footer, area),
    ...setLines([count], styles.footer, area, 'right'),
  ];
}

/** Sets a title and blocks over as many numbered pages as they need. */
export function layOutDocument({
  title,
  paper,
  blocks,
}: FlowingDocument): PrintedDocument {
  const flow = new PageFlow(papers[paper]);
  flowText(flow, title, styles.title);
  blocks.forEach((block, index) => {
    flow.skip(blocks[index - 1]?.kind === 'heading' ? 1 : blockGap);
    flowBlock(flow, block);
  });
  return {
    title,
    size: papers[paper],
    pages: flow.pages.map((marks, index) => [
      ...marks,
      ...footer(flow, title, index + 1),
    ]),
  };
}
