import { type ReactElement, useState } from 'react';

import { countOf, itemTitle } from '@gear-tracker/domain';

import { Banner, type Tone } from '@app/components';
import { ScanModal } from '@app/features/scan/components/ScanModal';
import { useLatest } from '@app/platform/useLatest';
import { selectItems, useSelect } from '@app/store';

import { type GearChoice, isInService } from './gearChoice';

/** Adds each scanned item to the choice, and says what became of the last one. */
export function ScanToChoose({
  value,
  onChange,
  describe,
  filter = isInService,
  onClose,
}: GearChoice & { onClose: () => void }): ReactElement {
  const items = useSelect(selectItems);
  const chosen = useLatest(value);
  const [last, setLast] = useState<{ tone: Tone; message: string }>({
    tone: 'info',
    message: 'Point the camera at each label.',
  });

  function take(itemId: string): void {
    const item = items.get(itemId);
    if (!item) return;
    const title = itemTitle(item);
    if (chosen.current.includes(itemId))
      return setLast({ tone: 'info', message: `${title} is already chosen.` });
    if (!filter(item))
      return setLast({
        tone: 'danger',
        message: `${title} cannot be chosen here.`,
      });
    // Several labels arrive in one frame, before `value` has caught up.
    const next = [...chosen.current, itemId];
    chosen.current = next;
    onChange(next);
    const warning = describe?.(item);
    setLast({
      tone: warning ? 'warning' : 'success',
      message: `Added ${title}. ${warning ?? ''}`.trim(),
    });
  }

  return (
    <ScanModal visible title="Scan items" onItem={take} onClose={onClose}>
      <Banner title={`${countOf(value.length, 'item')} chosen`} {...last} />
    </ScanModal>
  );
}
