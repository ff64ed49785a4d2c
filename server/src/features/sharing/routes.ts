import * as z from 'zod';

import {
  borrowRequestSchema,
  type BorrowStep,
  borrowSteps,
  newBorrowRequestSchema,
  newShareSchema,
  refuse,
  shareChangeSchema,
  shareCodeSchema,
  sharedItemSchema,
  shareSchema,
  shareWithCodeSchema,
} from '@gear-tracker/domain';

import { fromJson } from '@server/db';
import { sendPhoto } from '@server/features/media/files';
import { photoSizes } from '@server/features/media/images';
import type { Api } from '@server/http/api';
import { pageOf, serveRecords } from '@server/http/records';
import { findRow } from '@server/spine/collection';

import { borrowRequests, shares } from './collections';
import { requestBorrow, takeStep } from './requests';
import { listSharedItems, offeredItems } from './sharedItems';
import { acceptShare, changeShare, createShare, endShare } from './shares';

const permission = 'gear.edit';

const stepSummaries: Record<BorrowStep, string> = {
  approve: 'Approve a request, which reserves the gear',
  decline: 'Decline a request',
  cancel: 'Cancel a request before the gear is handed over',
  lend: 'Hand approved gear over to the borrower',
  return: 'Mark borrowed gear as returned',
};

export function sharingRoutes(api: Api): void {
  serveRecords(api, '/shares', shares);
  api.write({
    method: 'POST',
    url: '/shares',
    summary: 'Make a code that links another workspace',
    permission,
    body: newShareSchema,
    status: 201,
    secret: true,
    reply: shareWithCodeSchema,
    handle: (context, { body }) => createShare(context, body.itemIds),
  });
  api.write({
    method: 'POST',
    url: '/shares/accept',
    summary: "Link to a workspace with that workspace's code",
    permission,
    limit: 'mail',
    body: shareCodeSchema,
    reply: shareSchema,
    handle: (context, { body }) => acceptShare(context, body.code),
  });
  api.write({
    method: 'PATCH',
    url: '/shares/:id',
    summary: 'Add items to a share, or take them out',
    permission,
    body: shareChangeSchema,
    reply: shareSchema,
    handle: (context, { id, body }) => changeShare(context, id, body),
  });
  api.write({
    method: 'DELETE',
    url: '/shares/:id',
    summary: 'Withdraw a code, or end sharing in both directions',
    permission,
    limit: 'mail',
    reply: shareSchema,
    handle: (context, { id }) => endShare(context, id),
  });
  api.read({
    url: '/shares/:id/items',
    summary: 'List all items of a share, with their busy times',
    permission,
    snapshot: true,
    reply: pageOf(sharedItemSchema),
    handle: async (context, { id }) => ({
      data: await listSharedItems(context, await findRow(context, shares, id)),
      next: null,
    }),
  });
  api.read({
    url: '/shares/:id/media/:key',
    summary: "Get a shared item's photo as a JPEG",
    permission,
    query: z.object({ size: z.enum(photoSizes).optional() }),
    async handle(context, { id, request, reply, query }) {
      const { key } = request.params as { key: string };
      const share = await findRow(context, shares, id);
      const offered = await offeredItems(context, share);
      if (!offered.some(item => fromJson(item.photoKeys).includes(key)))
        throw refuse.notFound('photo');
      return sendPhoto(
        context.services,
        reply,
        share.fromWorkspaceId,
        key,
        query.size,
      );
    },
  });

  serveRecords(api, '/borrow-requests', borrowRequests);
  api.write({
    method: 'POST',
    url: '/borrow-requests',
    summary: 'Ask to borrow shared gear',
    permission,
    limit: 'mail',
    body: newBorrowRequestSchema,
    status: 201,
    reply: borrowRequestSchema,
    handle: (context, { body }) => requestBorrow(context, body),
  });
  for (const step of borrowSteps)
    api.write({
      method: 'POST',
      url: `/borrow-requests/:id/${step}`,
      summary: stepSummaries[step],
      permission,
      limit: 'mail',
      reply: borrowRequestSchema,
      handle: (context, { id }) => takeStep(context, id, step),
    });
}
