import type { ReactElement } from 'react';

import { Section } from '@app/components';
import { formatTime } from '@app/features/common/time';
import { EventRow } from '@app/features/events/components/EventRow';
import { eventsOn, selectEvents } from '@app/features/events/selectors';
import { dotted } from '@app/features/events/wording';
import { useTray } from '@app/features/scan/useTray';
import { openTab, useGo } from '@app/navigation/routes';
import { useNow, useSelect } from '@app/store';

export function TodaysEvents(): ReactElement | null {
  const go = useGo();
  const now = useNow();
  const tray = useTray();
  const events = eventsOn(useSelect(selectEvents), now);
  if (!events.length) return null;
  return (
    <Section title="Today’s load-outs">
      {events.map(event => (
        <EventRow
          key={event.id}
          event={event}
          subtitle={dotted(
            `Load-out ${formatTime(event.loadOutAt, now)}`,
            event.place,
          )}
          chevron={false}
          actions={[
            {
              label: `Scan for ${event.name}`,
              icon: 'qrcode-scan',
              onPress() {
                tray.chooseEvent(event);
                openTab(go, 'Scan', {});
              },
            },
          ]}
        />
      ))}
    </Section>
  );
}
