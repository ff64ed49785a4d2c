import type { ReactElement } from 'react';

import { Row, Section, useDialogs } from '@app/components';
import { UnsyncedBadge } from '@app/features/common/badges';
import { capitalized, formatTime } from '@app/features/common/time';
import { useAttempt } from '@app/features/common/useAttempt';
import { Thumbnail } from '@app/features/photos/Thumbnail';
import { type QueuedPhoto, useNow, useReplica, useSelect } from '@app/store';

function RefusedPhoto({ photo }: { photo: QueuedPhoto }): ReactElement {
  const { photos } = useReplica();
  const { confirm } = useDialogs();
  const attempt = useAttempt();

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: 'Discard this photo?',
      message: 'The item or check-in that it belongs to is kept.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (sure) await photos.drop(photo.key);
  }

  return (
    <Row
      leading={<Thumbnail photoKey={photo.key} />}
      title="Photo refused"
      titleTone="danger"
      subtitle={photo.refusal}
      actions={[
        {
          label: 'Retry photo',
          icon: 'sync',
          onPress: () => attempt(() => photos.retry(photo)),
        },
        {
          label: 'Discard photo',
          icon: 'close',
          onPress: () => attempt(discard),
        },
      ]}
    />
  );
}

/** The photos that are still on this device only. */
export function QueuedPhotos(): ReactElement | null {
  const now = useNow();
  const queued = useSelect(state => state.photos);
  if (!queued.length) return null;
  return (
    <Section
      title="Photos to be sent"
      footer="Photos go out after checkouts and check-ins, and never hold them up."
    >
      {queued.map(photo =>
        photo.refusal ? (
          <RefusedPhoto key={photo.key} photo={photo} />
        ) : (
          <Row
            key={photo.key}
            leading={<Thumbnail photoKey={photo.key} />}
            title="Photo"
            subtitle={capitalized(formatTime(photo.at, now))}
            trailing={<UnsyncedBadge />}
          />
        ),
      )}
    </Section>
  );
}
