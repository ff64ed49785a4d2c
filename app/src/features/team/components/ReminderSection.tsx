import { type ReactElement, useEffect, useState } from 'react';

import { type ReminderKind, reminderKinds } from '@gear-tracker/domain';

import { ActionRow, Row, Section, SwitchRow } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import type { PermissionState } from '@app/platform/contracts';
import { host } from '@app/platform/host';
import { notifier } from '@app/platform/notifier';
import { selectMe, useSelect } from '@app/store';

const titles: Record<ReminderKind, string> = {
  overdue: 'Overdue gear',
  loadOut: 'Load-outs',
  vendorReturn: 'Rented-in gear due back',
};

function DeviceRow(): ReactElement {
  const attempt = useAttempt();
  const [state, setState] = useState<PermissionState>();
  useEffect(() => {
    const check = (): void => void notifier.permission().then(setState);
    check();
    return host.onForeground(check);
  }, []);
  if (state === 'granted') return <Row title="On this device" value="On" />;
  const register = (): Promise<void> =>
    attempt(() => notifier.registerDevice().then(setState));
  return state === 'denied' ? (
    <Row
      title="Blocked on this device"
      subtitle="Allow notifications in its settings, then tap here."
      chevron={false}
      onPress={register}
    />
  ) : (
    <ActionRow label="Turn on for this device" onPress={register} />
  );
}

export function ReminderSection(): ReactElement {
  const save = useSave();
  const attempt = useAttempt();
  const saved = useSelect(selectMe)?.mutedReminders ?? [];
  const [saving, setSaving] = useState<ReminderKind[]>();
  const muted = saving ?? saved;

  async function toggle(kind: ReminderKind): Promise<void> {
    const mutedReminders = reminderKinds.filter(
      one => muted.includes(one) !== (one === kind),
    );
    setSaving(mutedReminders);
    await attempt(() => save('PATCH', '/membership', { mutedReminders }));
    setSaving(undefined);
  }

  return (
    <Section
      title="Reminders"
      footer="The switches apply to mail and to your devices, in this workspace."
    >
      {reminderKinds.map(kind => (
        <SwitchRow
          key={kind}
          title={titles[kind]}
          value={!muted.includes(kind)}
          disabled={!!saving}
          onChange={() => toggle(kind)}
        />
      ))}
      <DeviceRow />
    </Section>
  );
}
