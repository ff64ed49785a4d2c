import { selectUnsentCount, type State } from '@app/store';

/** The refused custody entries and photos. */
export const refusedKeys = ({ queue, photos }: State): string[] =>
  [...queue.notices, ...photos.filter(({ refusal }) => refusal)].map(
    ({ key }) => key,
  );

export const selectRefusedCount = (state: State): number =>
  refusedKeys(state).length;

export const selectWaitingCount = (state: State): number =>
  selectUnsentCount(state) +
  state.photos.filter(({ refusal }) => !refusal).length;
