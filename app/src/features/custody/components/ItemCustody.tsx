import type { ReactElement } from 'react';

import {
  can,
  type Checkout,
  isOverdue,
  type Item,
  mayActFor,
  mayHandOver,
} from '@gear-tracker/domain';

import {
  ActionRow,
  Avatar,
  Button,
  Row,
  Section,
  useDialogs,
} from '@app/components';
import {
  capitalized,
  describeDue,
  formatTime,
} from '@app/features/common/time';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useTray } from '@app/features/scan/useTray';
import { openTab, useGo } from '@app/navigation/routes';
import {
  holderName,
  selectActor,
  useGear,
  useNow,
  useSelect,
} from '@app/store';

import { useLoanActions } from '../useLoanActions';

function Loan({
  item,
  checkout,
}: {
  item: Item;
  checkout: Checkout;
}): ReactElement {
  const go = useGo();
  const now = useNow();
  const save = useSave();
  const attempt = useAttempt();
  const actions = useLoanActions();
  const { confirm } = useDialogs();
  const actor = useSelect(selectActor);
  const holder = useSelect(state =>
    holderName(checkout, state.records.members),
  );
  const eventName = useSelect(
    state => state.records.events.get(checkout.eventId ?? '')?.name,
  );
  const { holderMemberId, outLat, outLng } = checkout;
  const mayAct = mayActFor(actor, holderMemberId);
  const isManager = can(actor, 'checkout.any');
  const mayTakeOver =
    holderMemberId !== actor.memberId &&
    mayHandOver(actor, holderMemberId, actor.memberId);

  async function lose(): Promise<void> {
    const message =
      'This ends the loan, stops its reminders and retires the item. It can be reinstated if it turns up.';
    if (
      await confirm({
        title: `Close ${item.name} as lost?`,
        message,
        confirmLabel: 'Close as lost',
        destructive: true,
      })
    ) {
      await save('POST', `/items/${item.id}/lost`, { checkoutId: checkout.id });
    }
  }

  return (
    <>
      <Section title="Who has it">
        <Row
          leading={<Avatar name={holder} />}
          title={holder}
          subtitle={describeDue(checkout, now)}
          subtitleTone={isOverdue(checkout, now) ? 'danger' : 'secondary'}
          onPress={
            holderMemberId
              ? () => go.navigate('MemberHistory', { id: holderMemberId })
              : undefined
          }
        />
        <Row
          title="Out since"
          value={capitalized(formatTime(checkout.outAt, now))}
        />
        {!!eventName && <Row title="Event" value={eventName} />}
        {outLat !== null && outLng !== null && (
          <Row
            title="Scanned at"
            value={`${outLat.toFixed(5)}, ${outLng.toFixed(5)}`}
          />
        )}
      </Section>
      {mayAct && (
        <Button
          large
          tone="success"
          label="Check in"
          onPress={() => actions.checkIn([{ itemId: item.id }])}
        />
      )}
      <Section>
        {mayAct && (
          <ActionRow
            icon="note-text"
            label="Check in with notes"
            onPress={() =>
              go.navigate('Findings', { id: item.id, purpose: 'checkIn' })
            }
          />
        )}
        {mayAct && (
          <ActionRow
            icon="calendar-clock"
            label="Extend"
            onPress={() => actions.offerExtension([checkout])}
          />
        )}
        {mayTakeOver && (
          <ActionRow
            icon="account-arrow-right"
            label="Take over"
            onPress={() =>
              actions.handOver([item.id], {
                id: actor.memberId,
                displayName: '',
              })
            }
          />
        )}
        {isManager && (
          <ActionRow
            icon="swap-horizontal"
            label="Hand over"
            onPress={() => go.navigate('HandOver', { itemIds: [item.id] })}
          />
        )}
        {isManager && (
          <ActionRow
            destructive
            icon="help-circle"
            label="Close as lost"
            onPress={() => attempt(lose)}
          />
        )}
      </Section>
    </>
  );
}

/** An item's whereabouts, and whatever this member may do about them. */
export function ItemCustody({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const go = useGo();
  const tray = useTray();
  const save = useSave();
  const attempt = useAttempt();
  const actor = useSelect(selectActor);
  const gear = useGear(itemId);
  if (!gear) return null;
  const { item, checkout, status } = gear;
  const mayEdit = can(actor, 'gear.edit');

  function checkOut(): void {
    tray.add([{ kind: 'item', id: itemId }]);
    openTab(go, 'Scan');
  }

  return (
    <>
      {checkout && <Loan item={item} checkout={checkout} />}
      {status === 'available' && (
        <Button large label="Check out" onPress={checkOut} />
      )}
      <Section
        footer={
          checkout && item.needsRepair
            ? 'Flagged for repair. It goes there when it is back.'
            : undefined
        }
      >
        {!item.retired && !item.needsRepair && (
          <ActionRow
            icon="wrench"
            label="Flag for repair"
            onPress={() =>
              go.navigate('Findings', { id: itemId, purpose: 'report' })
            }
          />
        )}
        {item.needsRepair && mayEdit && (
          <ActionRow
            icon="check-circle"
            label="Clear repair"
            onPress={() =>
              attempt(() => save('DELETE', `/items/${itemId}/repair`))
            }
          />
        )}
        {item.retired && (mayEdit || can(actor, 'checkout.any')) && (
          <ActionRow
            icon="undo"
            label="Reinstate"
            onPress={() =>
              attempt(() => save('POST', `/items/${itemId}/reinstate`))
            }
          />
        )}
      </Section>
    </>
  );
}
