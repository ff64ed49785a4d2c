import { useEffect } from 'react';

import { useDialogs } from '@app/components';
import { signal } from '@app/platform/feedback';
import { useReplica } from '@app/store';

import { refusedKeys } from './counts';

/** Says that something was refused, whichever screen is open. The notice itself stays until dismissed. */
export function useRefusalAlerts(showDetails: () => void): void {
  const { store } = useReplica();
  const { toast } = useDialogs();
  useEffect(() => {
    let known = refusedKeys(store.getState());
    return store.subscribe(() => {
      const keys = refusedKeys(store.getState());
      const fresh = keys.some(key => !known.includes(key));
      known = keys;
      if (!fresh) return;
      signal('problem');
      toast({
        message: 'The server refused one of your changes.',
        action: { label: 'See why', onPress: showDetails },
      });
    });
  }, [store, toast, showDetails]);
}
