import { type ReactElement, useMemo } from 'react';

import {
  type Direction,
  groupBy,
  type Item,
  type LoadOutProgress,
  pickKey,
  type TrayLine,
} from '@gear-tracker/domain';

import { GroupedList } from '@app/components';
import { GearRow } from '@app/features/common/GearRow';
import { formatTime } from '@app/features/common/time';
import { useLastConfirm } from '@app/features/custody/useConfirm';
import { Notices } from '@app/features/sync/components/Notices';
import {
  compareItems,
  type Records,
  selectItems,
  useNow,
  useSelect,
} from '@app/store';

import { dueTimeOf, loanTermsOf } from '../trayState';
import { EmptyTray } from './EmptyTray';
import { LastConfirmRow } from './LastConfirmRow';
import { MissingRow } from './MissingRow';
import { ItemLine, KitLine, PieceLine, ProblemLine } from './TrayRows';

interface TrayRow {
  line: TrayLine;
  piece?: Item;
}

/** Gear that the event's list has something to say about. */
interface EventRow {
  section: string;
  itemId: string;
  isMissing: boolean;
}

function eventRowsOf(
  progress: LoadOutProgress | null,
  items: Records['items'],
): EventRow[] {
  const rows = (title: string, ids: string[], isMissing: boolean): EventRow[] =>
    ids
      .flatMap(id => items.get(id) ?? [])
      .sort(compareItems)
      .map(({ id }) => ({
        section: `${title} · ${ids.length}`,
        itemId: id,
        isMissing,
      }));
  if (!progress) return [];
  return progress.phase === 'returning'
    ? rows('Not back', progress.missing, true)
    : [
        ...rows('Not on the list', progress.unlisted, false),
        ...rows('Still missing', progress.missing, true),
      ];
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

function renderRow(
  row: TrayRow | EventRow,
  progress: LoadOutProgress | null,
): ReactElement | undefined {
  if ('section' in row)
    return row.isMissing ? (
      <MissingRow itemId={row.itemId} />
    ) : (
      <GearRow itemId={row.itemId} trailing={null} />
    );
  const { line, piece } = row;
  const { pick, items } = line;
  if (piece) return <PieceLine line={line} item={piece} />;
  if (pick.kind === 'problem') return <ProblemLine line={line} pick={pick} />;
  return pick.kind === 'kit' ? (
    <KitLine line={line} kitId={pick.id} />
  ) : (
    items[0] && (
      <ItemLine
        line={line}
        item={items[0]}
        unlisted={
          progress?.phase === 'loading' &&
          progress.unlisted.includes(items[0].id)
        }
      />
    )
  );
}

export function TrayList({
  lines,
  progress,
}: {
  lines: readonly TrayLine[];
  progress: LoadOutProgress | null;
}): ReactElement {
  const now = useNow();
  const last = useLastConfirm();
  const due = useSelect(state => loanTermsOf(state, now).due);
  const hasNotices = useSelect(state => state.queue.notices.length > 0);
  const items = useSelect(selectItems);
  const rows = useMemo(
    () => [...rowsOf(lines), ...eventRowsOf(progress, items)],
    [lines, progress, items],
  );
  // Between two batches, Undo stays above the event's list.
  const leadsWithLast = !lines.length && rows.length > 0 && last;
  const titles: Record<Direction, string> = {
    out: `Going out · due ${formatTime(dueTimeOf({ due }, now), now)}`,
    in: 'Coming back',
    takeOver: 'With a colleague',
    blocked: 'Needs attention',
  };
  return (
    <GroupedList
      data={rows}
      keyOf={row =>
        'section' in row
          ? row.itemId
          : `${pickKey(row.line.pick)}:${row.piece?.id}`
      }
      sectionOf={row =>
        'section' in row ? row.section : titles[row.line.direction]
      }
      renderRow={row => renderRow(row, progress)}
      header={
        (hasNotices || leadsWithLast) && (
          <>
            {hasNotices && <Notices most={1} />}
            {leadsWithLast && <LastConfirmRow last={last} />}
          </>
        )
      }
      listFooter={lines.length > 0 && last && <LastConfirmRow last={last} />}
      empty={<EmptyTray />}
    />
  );
}
