import { useCallback, useRef } from 'react';

import { type CodeMatch, HOUR } from '@gear-tracker/domain';

import { useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { signal } from '@app/platform/feedback';
import {
  type Receipt,
  type Remembered,
  type Replica,
  selectCustody,
  useNow,
  useRemembered,
  useReplica,
  useSelect,
} from '@app/store';

interface Confirmed {
  summary: string;
  detail?: string;
  /** What it took out of the tray. */
  picks: CodeMatch[];
  receipt: Receipt;
  at: number;
}

const lastConfirm: Remembered<Confirmed | null> = {
  name: 'lastConfirm',
  initial: null,
};

/** Only the latest confirm can be undone, and only once. */
async function undo(
  { memory, custody }: Replica,
  receipt: Receipt,
): Promise<void> {
  if (memory.get(lastConfirm)?.receipt[0]?.key !== receipt[0]?.key) return;
  memory.set(lastConfirm, null);
  await custody.undo(receipt);
}

interface Outcome extends Pick<Confirmed, 'summary' | 'detail'> {
  /** The tray shows the outcome itself. Without picks, a toast does. */
  picks?: CodeMatch[];
  onQueued?(): void;
}

/** Records a custody action: once however often it is tapped, with its sound, and with a way to undo it. */
export function useConfirm(): (
  action: () => Promise<Receipt>,
  outcome: Outcome,
) => Promise<void> {
  const replica = useReplica();
  const { toast } = useDialogs();
  const attempt = useAttempt();
  const busy = useRef(false);
  return useCallback(
    async (action, { summary, detail, picks, onQueued }) => {
      if (busy.current) return;
      busy.current = true;
      await attempt(async () => {
        const receipt = await action();
        onQueued?.();
        if (!receipt.length) return;
        replica.memory.set(lastConfirm, {
          summary,
          detail,
          picks: picks ?? [],
          receipt,
          at: replica.now(),
        });
        signal('done');
        if (!picks)
          toast({
            message: summary,
            action: {
              label: 'Undo',
              onPress: () => attempt(() => undo(replica, receipt)),
            },
          });
      });
      busy.current = false;
    },
    [replica, toast, attempt],
  );
}

export interface LastConfirm extends Confirmed {
  unsynced: boolean;
  undo(afterwards: () => void): void;
}

/** This device's latest confirm, for an hour. */
export function useLastConfirm(): LastConfirm | null {
  const replica = useReplica();
  const attempt = useAttempt();
  const now = useNow();
  const [last] = useRemembered(lastConfirm);
  const custody = useSelect(selectCustody);
  const { entries, notices } = useSelect(state => state.queue);
  const isOwn = ({ key }: { key: string }): boolean =>
    !!last?.receipt.some(part => key.startsWith(part.key));
  if (!last || now - last.at > HOUR) return null;

  // Once any of it was refused or has moved on, the summary would no longer be true.
  const holds = last.receipt.every(({ rollback }) =>
    rollback.moves.every(
      ({ itemId, from }) => (custody.checkoutOf(itemId)?.id ?? null) === from,
    ),
  );
  if (!holds || notices.some(isOwn)) return null;
  return {
    ...last,
    unsynced: entries.some(entry => !entry.sent && isOwn(entry)),
    undo: afterwards =>
      attempt(() => undo(replica, last.receipt).then(afterwards)),
  };
}
