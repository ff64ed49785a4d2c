import type { ReactElement } from 'react';

import { Icon, Row, Section } from '@app/components';
import { UnsyncedBadge } from '@app/features/common/badges';
import type { LastConfirm } from '@app/features/custody/useConfirm';

import { useTray } from '../useTray';

/** Undoing puts the gear back in the tray, to be confirmed differently. */
export function LastConfirmRow({ last }: { last: LastConfirm }): ReactElement {
  const tray = useTray();
  return (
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
  );
}
