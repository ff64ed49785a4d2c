import type { ReactElement } from 'react';

import { Stack, Text } from '@app/components';
import { useLastConfirm } from '@app/features/custody/useConfirm';

import { LastConfirmRow } from './LastConfirmRow';
import { PositionOffer } from './PositionOffer';

export function EmptyTray(): ReactElement {
  const last = useLastConfirm();
  return (
    <Stack>
      {last && (
        <>
          <LastConfirmRow last={last} />
          <PositionOffer />
        </>
      )}
      <Stack padded>
        <Text tone="secondary" center>
          Scan gear labels, as many as you like. What is available goes out, and
          what is out comes back.
        </Text>
      </Stack>
    </Stack>
  );
}
