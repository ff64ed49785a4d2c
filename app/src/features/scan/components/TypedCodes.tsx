import type { ReactElement } from 'react';

import { type CodeMatch, resolveReadings } from '@gear-tracker/domain';

import { KeyboardScanner } from '@app/platform/KeyboardScanner';
import { codeLibraryOf, useReplica } from '@app/store';

/** Hears USB and Bluetooth scanners, which type what they read. */
export function TypedCodes({
  active,
  onRead,
}: {
  active: boolean;
  onRead(matches: CodeMatch[]): void;
}): ReactElement {
  const { store } = useReplica();
  return (
    <KeyboardScanner
      active={active}
      onScan={readings =>
        onRead([resolveReadings(readings, codeLibraryOf(store.getState()))])
      }
    />
  );
}
