export { Account, membershipOf } from './account/Account';
export { isRefusal, Unreachable } from './api/client';
export type { CheckoutPlan, Receipt } from './custody';
export * from './hooks';
export { recall, type Remembered } from './memory';
export type { CustodyView } from './outbox/custodyView';
export {
  type CustodyAction,
  type Entry,
  itemIdsOf,
  type Notice,
  timeOf,
} from './outbox/entries';
export { photoUrl } from './photos/pictures';
export type { Records } from './records/records';
export type { Replica } from './replica';
export { ReplicaProvider } from './ReplicaProvider';
export type { Save } from './save';
export * from './selectors/custody';
export * from './selectors/gear';
export * from './selectors/reservations';
export * from './selectors/team';
export type { QueuedPhoto, State } from './state';
export { type Pages, usePages } from './usePages';
