import type { Remembered } from '@app/store';

/** Kept by the scheduler, so that Home computes nothing after a scan. */
export const reminderIsComing: Remembered<boolean> = {
  name: 'reminderIsComing',
  initial: false,
};

/** The user has answered the offer of notifications, either way. */
export const offerIsAnswered: Remembered<boolean> = {
  name: 'reminderOfferIsAnswered',
  initial: false,
};
