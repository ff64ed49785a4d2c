import { useCallback } from 'react';

import {
  blockedRefusal,
  type Blocker,
  mayOverride,
} from '@gear-tracker/domain';

import { useDialogs } from '@app/components';
import { selectActor, useReplica } from '@app/store';

/** Warns of reservations. Resolves to what the request should carry, or to null if it must not go ahead. */
export function useOverride(): (
  reserved: readonly Blocker[],
  confirmLabel: string,
) => Promise<{ override?: true } | null> {
  const { store } = useReplica();
  const { confirm, toast } = useDialogs();
  return useCallback(
    async (reserved, confirmLabel) => {
      if (!reserved.length) return {};
      const { message } = blockedRefusal(reserved);
      if (mayOverride(selectActor(store.getState()))) {
        return (await confirm({
          title: 'Reserved for something else',
          message,
          confirmLabel,
        }))
          ? { override: true }
          : null;
      }
      toast({
        message: `${message} Choose an earlier time, or ask a gear manager.`,
      });
      return null;
    },
    [store, confirm, toast],
  );
}
