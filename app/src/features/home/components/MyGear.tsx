import type { ReactElement } from 'react';

import { isOverdue } from '@gear-tracker/domain';

import { Row, Section } from '@app/components';
import { UnsyncedBadge } from '@app/features/common/badges';
import { describeDue } from '@app/features/common/time';
import { openTab, useGo } from '@app/navigation/routes';
import {
  compareKeys,
  selectCustody,
  selectItems,
  useNow,
  useReplica,
  useSelect,
} from '@app/store';

const shown = 5;

/** What I hold, soonest due first. */
export function MyGear(): ReactElement | null {
  const go = useGo();
  const now = useNow();
  const { memberId } = useReplica();
  const items = useSelect(selectItems);
  const { checkouts, unsyncedItemIds } = useSelect(selectCustody);
  const mine = [...checkouts.values()]
    .filter(checkout => checkout.holderMemberId === memberId)
    .sort((a, b) => compareKeys(a.dueAt, b.dueAt))
    .flatMap(checkout => checkout.openItemIds.map(id => ({ id, checkout })));
  if (!mine.length) return null;
  return (
    <Section
      title="With me"
      action={{
        label: `See all ${mine.length}`,
        onPress: () => openTab(go, 'WhoHasWhat', { show: 'mine' }),
      }}
    >
      {mine.slice(0, shown).map(({ id, checkout }) => (
        <Row
          key={id}
          title={items.get(id)?.name ?? ''}
          subtitle={describeDue(checkout, now)}
          subtitleTone={isOverdue(checkout, now) ? 'danger' : 'secondary'}
          badges={unsyncedItemIds.has(id) && <UnsyncedBadge />}
          onPress={() => go.navigate('Item', { id })}
        />
      ))}
    </Section>
  );
}
