import { type Member, unique } from '@gear-tracker/domain';

import type { Remembered } from '@app/store';

const shown = 5;

export const recentHolders: Remembered<string[]> = {
  name: 'recentHolders',
  initial: [],
};

export const withRecentHolder = (
  recent: readonly string[],
  memberId: string,
): string[] => unique([memberId, ...recent]).slice(0, shown);

/** Whom this device served last, filled up from the rest of the crew. The chosen one is always among them. */
export function holderChoices(
  colleagues: readonly Member[],
  recent: readonly string[],
  chosenId: string | null,
): Member[] {
  const find = (id: string | null): Member[] =>
    colleagues.filter(member => member.id === id);
  const usual = unique([...recent.flatMap(find), ...colleagues]).slice(
    0,
    shown,
  );
  return unique([
    ...find(chosenId).filter(member => !usual.includes(member)),
    ...usual,
  ]);
}
