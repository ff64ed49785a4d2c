import { useEffect, useState } from 'react';

import { useReplica, useSelect } from '@app/store';

interface Picture {
  uri: string | undefined;
  /** It has not reached the server yet, or there is no connection. */
  missing: boolean;
}

/** Loads a photo. One that is missing is asked for again after each sync. */
export function usePicture(url: string): Picture {
  const { pictures } = useReplica();
  const [result, setResult] = useState<{ url: string; uri?: string }>();
  // Lists reuse their rows, so a result may belong to an earlier address.
  const settled = result?.url === url ? result : undefined;
  const uri = settled?.uri ?? pictures.peek(url);
  const syncedAt = useSelect(state => (uri ? null : state.sync.lastSyncAt));

  useEffect(() => {
    if (uri) return;
    let wanted = true;
    pictures.load(url).then(
      loaded => wanted && setResult({ url, uri: loaded }),
      () => wanted && setResult({ url }),
    );
    return () => {
      wanted = false;
    };
  }, [pictures, url, uri, syncedAt]);

  return { uri, missing: !uri && !!settled };
}
