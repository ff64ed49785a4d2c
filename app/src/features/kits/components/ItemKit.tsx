import { type ReactElement, useState } from 'react';

import { countOf, type Item, type Kit } from '@gear-tracker/domain';

import { ActionRow, PickerModal, Section } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { selectKits, useCan, useSelect } from '@app/store';

import { KitRow } from './KitRow';

/** The kit that an item is in, or the way to put it in one. */
export function ItemKit({ item }: { item: Item }): ReactElement | null {
  const kit = useSelect(state => state.records.kits.get(item.kitId ?? ''));
  const mayAdd = useCan('gear.edit') && !item.kitId && !item.retired;
  if (!kit && !mayAdd) return null;
  return (
    <Section title="Kit">
      {kit ? <KitRow kit={kit} /> : <AddToKit itemId={item.id} />}
    </Section>
  );
}

function AddToKit({ itemId }: { itemId: string }): ReactElement {
  const kits = useSelect(selectKits);
  const save = useSave();
  const attempt = useAttempt();
  const [open, setOpen] = useState(false);

  async function addTo(kitId: string): Promise<void> {
    await save('PATCH', `/kits/${kitId}`, { addItemIds: [itemId] });
  }

  return (
    <>
      <ActionRow
        icon="briefcase"
        label="Add to kit"
        onPress={() => setOpen(true)}
      />
      <PickerModal
        visible={open}
        title="Add to kit"
        options={kits.map(kit => ({
          id: kit.id,
          title: kit.name,
          subtitle: countOf(kit.itemIds.length, 'item'),
        }))}
        value={null}
        onChange={kitId => kitId && attempt(() => addTo(kitId))}
        onCreate={async name => (await save<Kit>('POST', '/kits', { name })).id}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
