import type { ReactElement } from 'react';

import { Icon, Row, Section, Stack, Text } from '@app/components';
import { UnsyncedBadge } from '@app/features/common/badges';
import { useLastConfirm } from '@app/features/custody/useConfirm';

import { useTray } from '../useTray';
import { PositionOffer } from './PositionOffer';

export function EmptyTray(): ReactElement {
  const last = useLastConfirm();
  const tray = useTray();
  return (
    <Stack>
      {last && (
        <>
          <Section>
            <Row
              title={last.summary}
              subtitle={last.detail}
              leading={<Icon name="check-circle" tone="success" />}
              badges={last.unsynced && <UnsyncedBadge />}
              actions={[
                {
                  label: 'Undo',
                  onPress: () => last.undo(() => tray.add(last.picks)),
                },
              ]}
            />
          </Section>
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
