import escapeHtml from 'escape-html';

import {
  type Block,
  type Invoice,
  invoiceDocument,
} from '@gear-tracker/domain';

import type { Message } from '@server/features/mail/queue';

type TableBlock = Extract<Block, { kind: 'table' }>;

function tableText({ columns, rows, totals = [] }: TableBlock): string {
  const describe = ([name, ...cells]: readonly string[]): string =>
    `${name}\n  ${cells.map((cell, at) => `${columns[at + 1]?.title}: ${cell}`).join(', ')}`;
  return [
    ...rows.map(describe),
    '',
    ...totals.map(row => `${row[0]}: ${row.at(-1)}`),
  ].join('\n');
}

function blockText(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return block.text;
    case 'text':
      return block.lines.join('\n');
    case 'addresses':
      return block.addresses
        .map(({ title, lines }) => [`${title}:`, ...lines].join('\n'))
        .join('\n\n');
    case 'table':
      return tableText(block);
  }
}

function tableHtml({ columns, rows, totals = [] }: TableBlock): string {
  const rowHtml = (tag: 'th' | 'td', cells: readonly string[]): string =>
    `<tr>${cells.map((cell, at) => `<${tag} align="${columns[at]?.align ?? 'left'}" style="padding:6px;border-bottom:1px solid #ccc">${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  return [
    '<table width="100%" cellspacing="0">',
    rowHtml(
      'th',
      columns.map(({ title }) => title),
    ),
    ...rows.map(row => rowHtml('td', row)),
    ...totals.map(row => rowHtml('th', row)),
    '</table>',
  ].join('\n');
}

const linesHtml = (lines: readonly string[]): string =>
  lines.map(line => escapeHtml(line)).join('<br>');

function blockHtml(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return `<h2>${escapeHtml(block.text)}</h2>`;
    case 'text':
      return `<p>${linesHtml(block.lines)}</p>`;
    case 'addresses':
      return block.addresses
        .map(
          ({ title, lines }) =>
            `<p><b>${escapeHtml(title)}</b><br>${linesHtml(lines)}</p>`,
        )
        .join('\n');
    case 'table':
      return tableHtml(block);
  }
}

export function invoiceMail(invoice: Invoice, to: string): Message {
  const { title, blocks } = invoiceDocument(invoice);
  return {
    to,
    replyTo: invoice.seller.email || undefined,
    subject: `${title} from ${invoice.seller.name}`,
    text: [title, ...blocks.map(blockText)].join('\n\n'),
    html: `<div style="font-family:sans-serif;max-width:640px"><h1>${escapeHtml(title)}</h1>\n${blocks.map(blockHtml).join('\n')}</div>`,
  };
}
