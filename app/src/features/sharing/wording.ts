import {
  type BorrowRequest,
  type BorrowStage,
  borrowStage,
  isLender,
} from '@gear-tracker/domain';

import { formatTime } from '@app/features/common/time';

const stages: Record<BorrowStage, [toLender: string, toBorrower: string]> = {
  requested: ['Needs your answer', 'Waiting for an answer'],
  approved: ['Reserved, to hand over', 'Approved, to pick up'],
  lent: ['Lent', 'Borrowed'],
  declined: ['Declined', 'Declined'],
  cancelled: ['Cancelled', 'Cancelled'],
  returned: ['Returned', 'Returned'],
};

export const describeStage = (request: BorrowRequest): string =>
  stages[borrowStage(request)][isLender(request) ? 0 : 1];

export const requestTitle = (request: BorrowRequest): string =>
  `${isLender(request) ? 'To' : 'From'} ${request.partnerName}`;

export const describeSpan = (
  { start, end }: { start: string; end: string },
  now: number,
): string => `${formatTime(start, now)} to ${formatTime(end, now)}`;
