import dayjs, { type Dayjs } from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { chunk, countOf, type ProductionEvent } from '@gear-tracker/domain';

import {
  IconButton,
  Inline,
  Section,
  Text,
  Touchable,
  useTheme,
} from '@app/components';
import { useNow } from '@app/store';
import { radius, sizes, space } from '@app/theme';

import { eventsOn } from '../selectors';

const monthName = new Intl.DateTimeFormat(undefined, {
  month: 'long',
  year: 'numeric',
});
const weekdayLetter = new Intl.DateTimeFormat(undefined, { weekday: 'narrow' });
const fullDate = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

/** Whole weeks from Monday that cover the month. */
function weeksAround(day: Dayjs): Dayjs[][] {
  const first = day.startOf('month');
  const lead = (first.day() + 6) % 7;
  const length = Math.ceil((lead + first.daysInMonth()) / 7) * 7;
  return chunk(
    Array.from({ length }, (_, index) => first.add(index - lead, 'day')),
    7,
  );
}

interface Props {
  events: readonly ProductionEvent[];
  value: Dayjs;
  onChange: (day: Dayjs) => void;
}

export function MonthCalendar(props: Props): ReactElement {
  const { value, onChange } = props;
  const weeks = weeksAround(value);
  return (
    <Section>
      <View style={styles.month}>
        <Inline spread>
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => onChange(value.subtract(1, 'month'))}
          />
          <Text variant="headline" heading={2} aria-live="polite">
            {monthName.format(value.toDate())}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next month"
            onPress={() => onChange(value.add(1, 'month'))}
          />
        </Inline>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map(day => (
            <Text
              key={day.day()}
              center
              variant="caption"
              tone="secondary"
              style={styles.column}
            >
              {weekdayLetter.format(day.toDate())}
            </Text>
          ))}
        </View>
        {weeks.map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map(day => (
              <Day key={day.day()} day={day} {...props} />
            ))}
          </View>
        ))}
      </View>
    </Section>
  );
}

function Day({
  day,
  events,
  value,
  onChange,
}: Props & { day: Dayjs }): ReactElement {
  const { colors, tones } = useTheme();
  const isToday = dayjs(useNow()).isSame(day, 'day');
  const isChosen = day.isSame(value, 'day');
  const count = eventsOn(events, day).length;
  const ground = isChosen
    ? tones.info.solid
    : isToday
      ? tones.info.soft
      : undefined;
  const dot = isChosen ? colors.onSolid : colors.tint;
  return (
    <Touchable
      aria-label={`${fullDate.format(day.toDate())}, ${countOf(count, 'event')}${isChosen ? ', shown' : ''}`}
      onPress={() => onChange(day)}
      style={[styles.column, styles.day, { backgroundColor: ground }]}
    >
      <Text
        tone={
          isChosen
            ? 'onSolid'
            : day.isSame(value, 'month')
              ? 'default'
              : 'secondary'
        }
      >
        {day.date()}
      </Text>
      <View style={[styles.dot, count > 0 && { backgroundColor: dot }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { padding: space.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  day: {
    alignItems: 'center',
    borderRadius: radius.control,
    justifyContent: 'center',
    minHeight: sizes.target,
  },
  dot: { borderRadius: radius.pill, height: 6, width: 6 },
});
