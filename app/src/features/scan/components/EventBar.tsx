import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LoadOutProgress, ProductionEvent } from '@gear-tracker/domain';

import { Chip, ChipRow, Stack, Text } from '@app/components';
import {
  eventsOn,
  isOver,
  selectEvents,
  selectLoansByEvent,
} from '@app/features/events/selectors';
import { useNow, useSelect } from '@app/store';
import { space } from '@app/theme';

import { trayEventOf } from '../trayState';
import { useTray } from '../useTray';

/** Today's events, then past ones whose gear is still out. */
function useOfferedEvents(now: number): ProductionEvent[] {
  const events = useSelect(selectEvents);
  const loans = useSelect(selectLoansByEvent);
  return [
    ...eventsOn(events, now).filter(event => !isOver(event, now)),
    ...events.filter(event => loans.has(event.id) && isOver(event, now)),
  ];
}

function Count({ progress }: { progress: LoadOutProgress }): ReactElement {
  const left = progress.missing.length;
  const isLoading = progress.phase === 'loading';
  const unlisted = isLoading ? progress.unlisted.length : 0;
  return (
    <View aria-live="polite" style={styles.count}>
      <Text variant="headline" tone={left ? 'default' : 'success'}>
        {isLoading
          ? `${progress.loaded} of ${progress.total}`
          : left
            ? `${left} not back`
            : 'All back'}
      </Text>
      {unlisted > 0 && (
        <Text
          variant="caption"
          tone="warning"
        >{`${unlisted} not on the list`}</Text>
      )}
    </View>
  );
}

/** One tap scans against an event, and another stops. On a day without events it takes no room. */
export function EventBar({
  progress,
}: {
  progress: LoadOutProgress | null;
}): ReactElement | null {
  const now = useNow();
  const tray = useTray();
  const chosen = useSelect(state => trayEventOf(state, now));
  const offered = useOfferedEvents(now);
  if (!chosen && !offered.length) return null;
  return (
    <View style={styles.bar}>
      <Stack grow>
        <ChipRow label="Event">
          {(chosen ? [chosen] : offered).map(event => (
            <Chip
              key={event.id}
              icon={chosen ? 'calendar-check' : 'calendar'}
              label={event.name}
              selected={!!chosen}
              onPress={() => tray.chooseEvent(chosen ? null : event)}
            />
          ))}
        </ChipRow>
      </Stack>
      {progress && <Count progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xl,
    paddingHorizontal: space.lg,
  },
  count: { alignItems: 'flex-end' },
});
