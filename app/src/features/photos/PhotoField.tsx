import { type ReactElement, useState } from 'react';

import { limits } from '@gear-tracker/domain';

import { ActionRow, Section } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { photos } from '@app/platform/photos';
import type { PhotoSource } from '@app/platform/photosContract';
import { useLatest } from '@app/platform/useLatest';
import { useReplica } from '@app/store';

import { PhotoStrip } from './PhotoStrip';

interface Props {
  value: readonly string[] | undefined;
  onChange(photoKeys: string[]): void;
}

/** A form's section for photos. Each is stored and queued as it is chosen, so saving never waits for one. */
export function PhotoField({ value = [], onChange }: Props): ReactElement {
  const { photos: queue } = useReplica();
  const attempt = useAttempt();
  const latest = useLatest(value);
  const [busy, setBusy] = useState(false);
  const [chosenHere] = useState(() => new Set<string>());
  const room = limits.photosPerRecord - value.length;

  async function add(source: PhotoSource): Promise<void> {
    const added: string[] = [];
    await attempt(() =>
      photos.pick(source, room, async dataUrl => {
        setBusy(true);
        const key = await queue.add(dataUrl);
        added.push(key);
        chosenHere.add(key);
        onChange([...new Set([...latest.current, ...added])]);
      }),
    );
    setBusy(false);
  }

  function remove(key: string): void {
    onChange(value.filter(other => other !== key));
    // An older photo stays queued: its record keeps it if this form is cancelled.
    if (chosenHere.has(key)) void attempt(() => queue.drop(key));
  }

  return (
    <Section
      title="Photos"
      footer={
        room > 0
          ? undefined
          : `At most ${limits.photosPerRecord} photos. Remove one to add another.`
      }
    >
      {value.length > 0 && (
        <PhotoStrip padded photoKeys={value} onRemove={remove} />
      )}
      <ActionRow
        icon="camera"
        label="Take a photo"
        disabled={busy || room <= 0}
        onPress={() => add('camera')}
      />
      <ActionRow
        icon="image-plus"
        label="Choose photos"
        disabled={busy || room <= 0}
        onPress={() => add('library')}
      />
    </Section>
  );
}
