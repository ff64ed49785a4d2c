import { type ReactElement, useState } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';

import { ActionRow, FormText, PickerModal, Section } from '@app/components';
import { sortedBy, useSelect } from '@app/store';

import type { EventFormValues } from '../eventForm';

export function CrewFields({
  control,
}: {
  control: Control<EventFormValues>;
}): ReactElement {
  const members = useSelect(state => state.records.members);
  const { fields, append, remove } = useFieldArray({ control, name: 'crew' });
  const [picking, setPicking] = useState(false);
  const chosen = fields.map(({ memberId }) => memberId);
  const options = sortedBy(members.values(), member => member.displayName)
    .filter(({ id, status }) => status !== 'revoked' || chosen.includes(id))
    .map(({ id, displayName }) => ({ id, title: displayName }));

  function choose(memberIds: string[]): void {
    remove(
      chosen.flatMap((id, index) => (memberIds.includes(id) ? [] : index)),
    );
    const added = memberIds.filter(id => !chosen.includes(id));
    append(
      added.map(memberId => ({ memberId, label: '' })),
      { shouldFocus: false },
    );
  }

  return (
    <>
      <Section title="Crew">
        {fields.map(({ id, memberId }, index) => (
          <FormText
            key={id}
            control={control}
            name={`crew.${index}.label`}
            label={`Role of ${members.get(memberId)?.displayName ?? 'someone'}`}
            placeholder="Gaffer, 1st AC, sound…"
          />
        ))}
        <ActionRow
          icon="account-plus"
          label="Choose crew"
          onPress={() => setPicking(true)}
        />
      </Section>
      <PickerModal
        multiple
        visible={picking}
        title="Crew"
        options={options}
        value={chosen}
        onChange={choose}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
