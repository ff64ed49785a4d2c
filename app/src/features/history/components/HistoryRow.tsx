import type { ReactElement } from 'react';

import type { HistoryAction, HistoryEntry } from '@gear-tracker/domain';

import { Badge, type Hue, type IconName, Row } from '@app/components';
import { PhotoStrip } from '@app/features/photos/PhotoStrip';
import { useNow } from '@app/store';

import { tellEntry } from '../wording';

const looks: Record<HistoryAction, { icon: IconName; hue: Hue }> = {
  added: { icon: 'plus', hue: 'gray' },
  edited: { icon: 'pencil', hue: 'gray' },
  deleted: { icon: 'delete', hue: 'red' },
  checked_out: { icon: 'tray-arrow-up', hue: 'blue' },
  returned: { icon: 'tray-arrow-down', hue: 'green' },
  handed_over: { icon: 'swap-horizontal', hue: 'blue' },
  extended: { icon: 'calendar-clock', hue: 'blue' },
  undone: { icon: 'undo', hue: 'gray' },
  lost: { icon: 'help-circle', hue: 'red' },
  reported: { icon: 'flag', hue: 'orange' },
  repair_cleared: { icon: 'wrench', hue: 'green' },
  retired: { icon: 'archive', hue: 'gray' },
  reinstated: { icon: 'refresh', hue: 'green' },
};

interface Props {
  entry: HistoryEntry;
  namesGear?: boolean;
}

export function HistoryRow({ entry, namesGear = false }: Props): ReactElement {
  const { sentence, lines } = tellEntry(entry, useNow(), namesGear);
  const flags = [
    entry.needsRepair && 'Needs repair',
    entry.overrode && 'Overrode a reservation',
  ].flatMap(flag => flag || []);
  return (
    <>
      <Row
        {...looks[entry.action]}
        title={sentence}
        subtitle={lines.join('\n')}
        badges={
          flags.length > 0 &&
          flags.map(flag => <Badge key={flag} label={flag} tone="warning" />)
        }
      />
      <PhotoStrip padded photoKeys={entry.photoKeys ?? []} />
    </>
  );
}
