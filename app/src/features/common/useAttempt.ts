import { useCallback } from 'react';

import { useDialogs } from '@app/components';

/** Runs a button's action, and says why if it fails. */
export function useAttempt(): (
  action: () => Promise<unknown>,
) => Promise<void> {
  const { toast } = useDialogs();
  return useCallback(
    async action => {
      try {
        await action();
      } catch (error) {
        toast({ message: (error as Error).message });
      }
    },
    [toast],
  );
}
