import { useCallback } from 'react';

import { isAdmin } from '@gear-tracker/domain';

import { useDialogs } from '@app/components';
import { isRefusal, type Save, selectActor, useReplica } from '@app/store';

/** Runs a request. If it meets the free plan's limit, offers the team plan and then runs it again. */
export function useWithinPlan(): <T>(request: () => Promise<T>) => Promise<T> {
  const { save, store } = useReplica();
  const { confirm } = useDialogs();
  return useCallback(
    async request => {
      try {
        return await request();
      } catch (error) {
        if (!isRefusal(error, 402)) throw error;
        if (!isAdmin(selectActor(store.getState())))
          throw new Error(`${error.message} An Admin can do that.`, {
            cause: error,
          });
        const message = `${error.message} The team plan has no limits, and asks for no payment.`;
        if (
          !(await confirm({
            title: 'Add your team',
            message,
            confirmLabel: 'Add your team',
            cancelLabel: 'Not now',
          }))
        )
          throw error;
        await save('PATCH', '/workspace', { plan: 'team' });
        return request();
      }
    },
    [confirm, save, store],
  );
}

/** How screens make an edit that needs a connection. */
export function useSave(): Save {
  const { save } = useReplica();
  const withinPlan = useWithinPlan();
  return useCallback(
    (method, url, body) => withinPlan(() => save(method, url, body)),
    [save, withinPlan],
  );
}
