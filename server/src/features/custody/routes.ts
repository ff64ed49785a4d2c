import * as z from 'zod';

import {
  checkoutWithStatusSchema,
  extensionSchema,
  historyEntrySchema,
  itemWithStatusSchema,
  lossSchema,
  newCheckoutSchema,
  newHandoverSchema,
  newReportSchema,
  newReturnSchema,
  undoSchema,
  withCheckoutStatus,
} from '@gear-tracker/domain';

import type { Api } from '@server/http/api';
import { pageOf, pageQuerySchema } from '@server/http/records';
import { findRow, listRecords } from '@server/spine/collection';

import { checkIn } from './checkIn';
import { checkOut } from './checkOut';
import { checkouts, describeCheckout, isOpen } from './collection';
import { extend } from './extend';
import { report } from './findings';
import { handOver } from './handOver';
import { itemHistory, memberHistory } from './history';
import { clearRepair, closeAsLost, reinstate } from './itemStates';
import { undo } from './undo';

// Who may act for whom is decided for each loan, by the rules in the domain package.
const permission = ['gear.view', 'checkout.any'] as const;

export function custodyRoutes(api: Api): void {
  api.write({
    method: 'POST',
    url: '/checkouts',
    summary: 'Check gear out',
    permission,
    body: newCheckoutSchema,
    status: 201,
    reply: checkoutWithStatusSchema,
    handle: (context, { body }) => checkOut(context, body),
  });
  api.write({
    method: 'PATCH',
    url: '/checkouts/:id',
    summary: 'Change a due time',
    permission,
    body: extensionSchema,
    reply: checkoutWithStatusSchema,
    handle: (context, { id, body }) => extend(context, id, body),
  });
  api.write({
    method: 'POST',
    url: '/returns',
    summary: 'Check gear in',
    permission,
    body: newReturnSchema,
    status: 201,
    reply: z.object({ checkouts: z.array(checkoutWithStatusSchema) }),
    handle: (context, { body }) => checkIn(context, body),
  });
  api.write({
    method: 'POST',
    url: '/handovers',
    summary: 'Move gear from one holder to another',
    permission,
    body: newHandoverSchema,
    status: 201,
    reply: checkoutWithStatusSchema,
    handle: (context, { body }) => handOver(context, body),
  });
  api.write({
    method: 'POST',
    url: '/reports',
    summary: 'Flag a repair, or note the condition of gear',
    permission,
    body: newReportSchema,
    status: 201,
    handle: (context, { body }) => report(context, body),
  });
  api.write({
    method: 'POST',
    url: '/undo',
    summary: 'Reverse one of your own actions',
    permission,
    body: undoSchema,
    reply: z.object({ undone: z.boolean() }),
    handle: (context, { body }) => undo(context, body),
  });
  api.write({
    method: 'DELETE',
    url: '/items/:id/repair',
    summary: 'Clear a repair',
    permission: 'gear.edit',
    reply: itemWithStatusSchema,
    handle: (context, { id }) => clearRepair(context, id),
  });
  api.write({
    method: 'POST',
    url: '/items/:id/lost',
    summary: 'Close a loan as lost',
    permission: 'checkout.any',
    body: lossSchema,
    reply: itemWithStatusSchema,
    handle: (context, { id, body }) => closeAsLost(context, id, body),
  });
  api.write({
    method: 'POST',
    url: '/items/:id/reinstate',
    summary: 'Bring a lost or retired item back',
    permission: ['checkout.any', 'gear.edit'],
    reply: itemWithStatusSchema,
    handle: (context, { id }) => reinstate(context, id),
  });

  api.read({
    url: '/checkouts',
    summary: 'List checkouts',
    permission: 'gear.view',
    query: pageQuerySchema.extend({ open: z.stringbool().optional() }),
    reply: pageOf(checkoutWithStatusSchema),
    async handle(context, { query }) {
      const page = await listRecords(
        context,
        checkouts,
        query,
        query.open ? [isOpen] : [],
      );
      return {
        ...page,
        data: page.data.map(checkout =>
          withCheckoutStatus(checkout, context.now),
        ),
      };
    },
  });
  api.read({
    url: '/checkouts/:id',
    summary: 'Get one checkout',
    permission: 'gear.view',
    reply: checkoutWithStatusSchema,
    handle: async (context, { id }) =>
      describeCheckout(context, await findRow(context, checkouts, id)),
  });
  api.read({
    url: '/items/:id/history',
    summary: "List an item's history, newest first",
    permission: 'gear.view',
    query: pageQuerySchema,
    reply: pageOf(historyEntrySchema),
    handle: (context, { id, query }) => itemHistory(context, id, query),
  });
  api.read({
    url: '/members/:id/history',
    summary: "List a member's history, newest first",
    permission: 'gear.view',
    query: pageQuerySchema,
    reply: pageOf(historyEntrySchema),
    handle: (context, { id, query }) => memberHistory(context, id, query),
  });
}
