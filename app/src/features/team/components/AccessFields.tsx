import { type ReactElement, useMemo } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { MemberChange } from '@gear-tracker/domain';

import { FormPicker, type PickerOption, Section } from '@app/components';
import { GearPicker } from '@app/features/common/GearPicker';
import { formatDay } from '@app/features/common/time';
import { useNow, useSelect } from '@app/store';

import { describeRole, useGivableRoles } from '../roles';

/** The latest first. */
function useEventOptions(): PickerOption[] {
  const now = useNow();
  const events = useSelect(state => state.records.events);
  return useMemo(
    () =>
      [...events.values()]
        .sort((a, b) => Date.parse(b.start) - Date.parse(a.start))
        .map(({ id, name, start }) => ({
          id,
          title: name,
          subtitle: formatDay(start, now),
        })),
    [events, now],
  );
}

/** A form's role, and the scope when that role is limited to one. */
export function AccessFields(): ReactElement {
  const { control } = useFormContext<MemberChange>();
  const roles = useGivableRoles();
  const events = useEventOptions();
  const roleId = useWatch({ control, name: 'roleId' });
  const items = useController({ control, name: 'scopeItemIds' });
  const isLimited = roles.find(role => role.id === roleId)?.limitedToScope;
  return (
    <>
      <Section
        footer={
          isLimited
            ? 'They see only these events with the gear reserved for them, the items below, and what they hold.'
            : undefined
        }
      >
        <FormPicker
          control={control}
          name="roleId"
          label="Role"
          options={roles.map(role => ({
            id: role.id,
            title: role.name,
            subtitle: describeRole(role),
          }))}
        />
        {isLimited && (
          <FormPicker
            multiple
            control={control}
            name="scopeEventIds"
            label="Events"
            placeholder="None"
            emptyMessage="There are no events yet."
            options={events}
          />
        )}
      </Section>
      {isLimited && (
        <GearPicker
          label="Items"
          value={items.field.value ?? []}
          onChange={items.field.onChange}
          error={items.fieldState.error?.message}
        />
      )}
    </>
  );
}
