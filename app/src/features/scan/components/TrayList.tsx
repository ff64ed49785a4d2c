import { type ReactElement, useMemo } from 'react';

import {
  type Direction,
  groupBy,
  type Item,
  pickKey,
  type TrayLine,
} from '@gear-tracker/domain';

import { GroupedList } from '@app/components';
import { formatTime } from '@app/features/common/time';
import { useLastConfirm } from '@app/features/custody/useConfirm';
import { Notices } from '@app/features/sync/components/Notices';
import { useNow, useSelect } from '@app/store';

import { dueTimeOf, selectTray } from '../trayState';
import { EmptyTray } from './EmptyTray';
import { LastConfirmRow } from './LastConfirmRow';
import { ItemLine, KitLine, PieceLine, ProblemLine } from './TrayRows';

interface TrayRow {
  line: TrayLine;
  piece?: Item;
}

/** The group that was scanned into last comes first, so the newest row is always in view. */
function rowsOf(lines: readonly TrayLine[]): TrayRow[] {
  return [...groupBy(lines, line => line.direction).values()]
    .flat()
    .flatMap(line => {
      const showsPieces =
        line.pick.kind === 'kit' &&
        (line.direction === 'in' || line.direction === 'takeOver');
      return [
        { line },
        ...(showsPieces ? line.items.map(piece => ({ line, piece })) : []),
      ];
    });
}

function renderRow({ line, piece }: TrayRow): ReactElement | undefined {
  const { pick, items } = line;
  if (piece) return <PieceLine line={line} item={piece} />;
  if (pick.kind === 'problem') return <ProblemLine line={line} pick={pick} />;
  return pick.kind === 'kit' ? (
    <KitLine line={line} kitId={pick.id} />
  ) : (
    items[0] && <ItemLine line={line} item={items[0]} />
  );
}

export function TrayList({
  lines,
}: {
  lines: readonly TrayLine[];
}): ReactElement {
  const now = useNow();
  const last = useLastConfirm();
  const due = useSelect(state => selectTray(state).due);
  const hasNotices = useSelect(state => state.queue.notices.length > 0);
  const titles: Record<Direction, string> = {
    out: `Going out · due ${formatTime(dueTimeOf({ due }, now), now)}`,
    in: 'Coming back',
    takeOver: 'With a colleague',
    blocked: 'Needs attention',
  };
  return (
    <GroupedList
      data={useMemo(() => rowsOf(lines), [lines])}
      keyOf={({ line, piece }) => `${pickKey(line.pick)}:${piece?.id}`}
      sectionOf={({ line }) => titles[line.direction]}
      renderRow={renderRow}
      header={hasNotices && <Notices most={1} />}
      listFooter={lines.length > 0 && last && <LastConfirmRow last={last} />}
      empty={<EmptyTray />}
    />
  );
}
