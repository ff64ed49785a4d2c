import { type ReactElement, useState } from 'react';

import { duePresetLabels, duePresets, toIso } from '@gear-tracker/domain';

import { Chip, ChipRow, DateTimeModal, PickerModal } from '@app/components';
import { capitalized, formatTime } from '@app/features/common/time';
import {
  selectCrew,
  useNow,
  useRemembered,
  useReplica,
  useSelect,
} from '@app/store';

import { holderChoices, recentHolders } from '../recentHolders';
import { dueTimeOf, loanTermsOf, selectTray } from '../trayState';
import { useTray } from '../useTray';

export function HolderChips(): ReactElement | null {
  const { memberId } = useReplica();
  const tray = useTray();
  const crew = useSelect(selectCrew);
  const holderId = useSelect(state => selectTray(state).holderId);
  const [recent] = useRemembered(recentHolders);
  const [picking, setPicking] = useState(false);
  const colleagues = crew.filter(({ id }) => id !== memberId);
  const choose = (id: string | null): void =>
    tray.choose({ holderId: id === memberId ? null : id });
  if (!colleagues.length) return null;
  return (
    <>
      <ChipRow label="Holder">
        <Chip icon="account" label="To…" onPress={() => setPicking(true)} />
        <Chip
          label="Me"
          selected={!colleagues.some(({ id }) => id === holderId)}
          onPress={() => choose(null)}
        />
        {holderChoices(colleagues, recent, holderId).map(
          ({ id, displayName }) => (
            <Chip
              key={id}
              label={displayName}
              selected={id === holderId}
              onPress={() => choose(id)}
            />
          ),
        )}
      </ChipRow>
      <PickerModal
        visible={picking}
        title="Check out to"
        options={crew.map(({ id, displayName }) => ({
          id,
          title: displayName,
        }))}
        value={holderId ?? memberId}
        onChange={choose}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

export function DueChips(): ReactElement {
  const replica = useReplica();
  const tray = useTray();
  const now = useNow();
  const due = useSelect(state => loanTermsOf(state, now).due);
  const [picking, setPicking] = useState(false);
  const isChosen = typeof due === 'number';
  return (
    <>
      <ChipRow label="Due">
        <Chip
          icon="calendar-clock"
          label={isChosen ? capitalized(formatTime(due, now)) : 'Due…'}
          selected={isChosen || undefined}
          onPress={() => setPicking(true)}
        />
        {duePresets.map(preset => (
          <Chip
            key={preset}
            label={duePresetLabels[preset]}
            selected={preset === due}
            onPress={() => tray.choose({ due: preset })}
          />
        ))}
      </ChipRow>
      <DateTimeModal
        visible={picking}
        title="Due back"
        value={toIso(dueTimeOf({ due }, now))}
        validate={time =>
          Date.parse(time) > replica.now()
            ? undefined
            : 'Choose a time in the future.'
        }
        onChange={time => tray.choose({ due: Date.parse(time) })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
