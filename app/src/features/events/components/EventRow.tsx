import type { ReactElement } from 'react';

import type { ProductionEvent } from '@gear-tracker/domain';

import { Row, type RowProps } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { useNow } from '@app/store';

import { dotted, formatSpan } from '../wording';

export function EventRow({
  event,
  ...row
}: { event: ProductionEvent } & Partial<RowProps>): ReactElement {
  const go = useGo();
  const now = useNow();
  return (
    <Row
      title={event.name}
      subtitle={dotted(formatSpan(event, now), event.place)}
      onPress={() => go.navigate('Event', { id: event.id })}
      {...row}
    />
  );
}
