import { useEffect } from 'react';

import { useDialogs } from '@app/components';
import { signal } from '@app/platform/feedback';
import { useReplica } from '@app/store';

/** Says that something was refused, whichever screen is open. The notice itself stays until dismissed. */
export function useRefusalAlerts(showDetails: () => void): void {
  const { store } = useReplica();
  const { toast } = useDialogs();
  useEffect(() => {
    let known = store.getState().queue.notices;
    return store.subscribe(() => {
      const { notices } = store.getState().queue;
      if (notices === known) return;
      const fresh = notices.find(
        ({ key }) => !known.some(notice => notice.key === key),
      );
      known = notices;
      if (!fresh) return;
      signal('problem');
      toast({
        message: 'The server refused one of your changes.',
        action: { label: 'See why', onPress: showDetails },
      });
    });
  }, [store, toast, showDetails]);
}
