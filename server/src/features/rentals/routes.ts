import * as z from 'zod';

import {
  balanceSchema,
  billingSchema,
  clientChangeSchema,
  clientSchema,
  idempotencyKeySchema,
  idSchema,
  invoiceSchema,
  invoiceStatusSchema,
  newClientSchema,
  newOrderSchema,
  orderChangeSchema,
  orderSchema,
  pickUpSchema,
  sentInvoiceSchema,
} from '@gear-tracker/domain';

import { answerWithWrite, type Api } from '@server/http/api';
import { pageOf, pageQuerySchema, serveRecords } from '@server/http/records';
import { findRequest } from '@server/spine/write';

import { changeBilling, readBilling } from './billing';
import { findEntry, listEntries } from './books';
import { balanceOf, changeClient, createClient, deleteClient } from './clients';
import { clients } from './collections';
import {
  generateInvoice,
  markPaid,
  presentInvoice,
  voidInvoice,
} from './invoices';
import {
  cancelOrder,
  changeOrder,
  createOrder,
  pickUp,
  presentOrder,
  presentOrders,
} from './orders';
import { mailInvoice, recordMailing } from './sendInvoice';

const permission = 'rental.manage';

const listingSchema = pageQuerySchema.extend({
  cursor: z.coerce
    .number('Send the cursor as you got it.')
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .optional(),
  clientId: idSchema.optional(),
});

function clientRoutes(api: Api): void {
  serveRecords(api, '/clients', clients);
  api.write({
    method: 'POST',
    url: '/clients',
    summary: 'Add a client',
    permission,
    status: 201,
    body: newClientSchema,
    reply: clientSchema,
    handle: (context, { body }) => createClient(context, body),
  });
  api.write({
    method: 'PATCH',
    url: '/clients/:id',
    summary: 'Change a client',
    permission,
    body: clientChangeSchema,
    reply: clientSchema,
    handle: (context, { id, body }) => changeClient(context, id, body),
  });
  api.write({
    method: 'DELETE',
    url: '/clients/:id',
    summary: 'Delete a client who has no orders',
    permission,
    handle: (context, { id }) => deleteClient(context, id),
  });
  api.read({
    url: '/clients/:id/balance',
    summary: 'What a client owes',
    permission,
    reply: balanceSchema,
    handle: (context, { id }) => balanceOf(context, id),
  });
}

function billingRoutes(api: Api): void {
  const shared = {
    url: '/workspace/billing',
    permission,
    reply: billingSchema,
  } as const;
  api.read({
    ...shared,
    summary: "Get the workspace's billing details",
    handle: readBilling,
  });
  api.write({
    ...shared,
    method: 'PATCH',
    summary: "Change the workspace's billing details",
    body: billingSchema.partial(),
    handle: (context, { body }) => changeBilling(context, body),
  });
}

function orderRoutes(api: Api): void {
  const shared = { permission, reply: orderSchema } as const;
  api.read({
    url: '/orders',
    summary: 'List rental orders, newest first',
    permission,
    query: listingSchema,
    reply: pageOf(orderSchema),
    async handle(context, { query }) {
      const { data, next } = await listEntries(context, 'orders', query);
      return { data: await presentOrders(context, data), next };
    },
  });
  api.read({
    ...shared,
    url: '/orders/:id',
    summary: 'Get one rental order',
    handle: async (context, { id }) =>
      presentOrder(context, await findEntry(context, 'orders', id)),
  });
  api.write({
    ...shared,
    method: 'POST',
    url: '/orders',
    summary: 'Rent gear out now, or hold it for later dates',
    status: 201,
    body: newOrderSchema,
    handle: async (context, { body }) =>
      presentOrder(context, await createOrder(context, body)),
  });
  api.write({
    ...shared,
    method: 'PATCH',
    url: '/orders/:id',
    summary: 'Change a rental order',
    body: orderChangeSchema,
    handle: async (context, { id, body }) =>
      presentOrder(context, await changeOrder(context, id, body)),
  });
  api.write({
    ...shared,
    method: 'POST',
    url: '/orders/:id/pickup',
    summary: "Check a booked order's gear out to its client",
    body: pickUpSchema.nullish(),
    handle: async (context, { id, body }) =>
      presentOrder(context, await pickUp(context, id, body?.override)),
  });
  api.write({
    ...shared,
    method: 'POST',
    url: '/orders/:id/cancel',
    summary: 'Cancel a booked order, and free its gear',
    handle: async (context, { id }) =>
      presentOrder(context, await cancelOrder(context, id)),
  });
}

function invoiceRoutes(api: Api): void {
  const shared = { permission, reply: invoiceSchema } as const;
  api.read({
    url: '/invoices',
    summary: 'List invoices, newest first',
    permission,
    query: listingSchema.extend({ status: invoiceStatusSchema.optional() }),
    reply: pageOf(invoiceSchema),
    async handle(context, { query }) {
      const { data, next } = await listEntries(context, 'invoices', query);
      return { data: data.map(presentInvoice), next };
    },
  });
  api.read({
    ...shared,
    url: '/invoices/:id',
    summary: 'Get one invoice',
    handle: async (context, { id }) =>
      presentInvoice(await findEntry(context, 'invoices', id)),
  });
  api.write({
    ...shared,
    method: 'POST',
    url: '/orders/:id/invoice',
    summary: "Generate an order's invoice, or get the one it has",
    status: 201,
    handle: async (context, { id }) =>
      presentInvoice(await generateInvoice(context, id)),
  });
  api.write({
    ...shared,
    method: 'POST',
    url: '/invoices/:id/paid',
    summary: 'Mark an invoice paid',
    handle: async (context, { id }) =>
      presentInvoice(await markPaid(context, id)),
  });
  api.write({
    ...shared,
    method: 'POST',
    url: '/invoices/:id/void',
    summary: 'Void an invoice',
    handle: async (context, { id }) =>
      presentInvoice(await voidInvoice(context, id)),
  });
  api.read({
    method: 'POST',
    url: '/invoices/:id/send',
    summary: 'Mail an invoice to its client',
    permission,
    limit: 'mail',
    reply: sentInvoiceSchema as z.ZodType,
    async handle(context, input) {
      const { db, workspaceId, actor } = context;
      const key = idempotencyKeySchema.safeParse(
        input.request.headers['idempotency-key'],
      ).data;
      const [answered] = key
        ? await findRequest(db, { workspaceId, memberId: actor.memberId, key })
        : [];
      // A repeat mails nothing: the write helper gives it the first answer.
      const mailed = answered ? null : await mailInvoice(context, input.id);
      return answerWithWrite(
        api.services,
        input,
        { permission },
        async change => mailed && recordMailing(change, mailed),
      );
    },
  });
}

export function rentalRoutes(api: Api): void {
  clientRoutes(api);
  billingRoutes(api);
  orderRoutes(api);
  invoiceRoutes(api);
}
