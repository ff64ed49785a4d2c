import * as z from 'zod';

import { idListSchema, idSchema, instantSchema } from '../basics';
import { isLender } from './shares';

export const borrowRequestSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  shareId: idSchema,
  fromWorkspaceId: idSchema.describe('The lender.'),
  toWorkspaceId: idSchema.describe('The borrower.'),
  partnerName: z.string(),
  itemIds: z.array(idSchema).describe("The lender's ids."),
  itemNames: z.array(z.string()).describe('In the order of `itemIds`.'),
  lentItemIds: z.array(idSchema).describe('What the borrower has now.'),
  start: instantSchema,
  end: instantSchema,
  status: z.enum([
    'requested',
    'approved',
    'declined',
    'cancelled',
    'returned',
  ]),
});
export type BorrowRequest = z.infer<typeof borrowRequestSchema>;

export const newBorrowRequestSchema = z
  .object({
    shareId: idSchema,
    itemIds: idListSchema.min(1, 'Choose at least one item.'),
    start: instantSchema,
    end: instantSchema,
  })
  .refine(({ start, end }) => !(Date.parse(end) <= Date.parse(start)), {
    path: ['end'],
    error: 'Choose an end after the start.',
  });
export type NewBorrowRequest = z.infer<typeof newBorrowRequestSchema>;

export const borrowSteps = [
  'approve',
  'lend',
  'return',
  'decline',
  'cancel',
] as const;
export type BorrowStep = (typeof borrowSteps)[number];

export type BorrowStage = BorrowRequest['status'] | 'lent';

export const borrowStage = (request: BorrowRequest): BorrowStage =>
  request.lentItemIds.length ? 'lent' : request.status;

const stepsAt: Partial<
  Record<BorrowStage, Record<'lender' | 'borrower', BorrowStep[]>>
> = {
  requested: { lender: ['approve', 'decline'], borrower: ['cancel'] },
  approved: { lender: ['lend', 'cancel'], borrower: ['cancel'] },
  lent: { lender: ['return'], borrower: ['return'] },
};

/** What the workspace that keeps this request can do with it now. */
export const nextBorrowSteps = (request: BorrowRequest): BorrowStep[] =>
  stepsAt[borrowStage(request)]?.[isLender(request) ? 'lender' : 'borrower'] ??
  [];
