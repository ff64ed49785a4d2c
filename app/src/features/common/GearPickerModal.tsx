import { type ReactElement, useMemo, useState } from 'react';

import { countOf, type Item, type Kit, unique } from '@gear-tracker/domain';

import {
  Button,
  EmptyState,
  GroupedList,
  Inline,
  ModalBar,
  ModalWindow,
  Row,
  SearchField,
  Stack,
} from '@app/components';
import { selectItems, useSelect } from '@app/store';

import { ChoiceRow } from './ChoiceRow';
import { type GearChoice, isInService } from './gearChoice';
import { ScanToChoose } from './ScanToChoose';
import { useItemSearch } from './useItemSearch';
import { useKitSearch } from './useKitSearch';

export interface GearPickerModalProps extends GearChoice {
  title: string;
  /** Lists single items only. */
  withoutKits?: boolean;
  onClose: () => void;
}

/** Chooses any number of items by search, by kit or by scanning. `onChange` is called on Done. */
export function GearPickerModal({
  visible,
  ...props
}: GearPickerModalProps & { visible: boolean }): ReactElement | null {
  return visible ? <OpenGearPicker {...props} /> : null;
}

const isKit = (entry: Item | Kit): entry is Kit => 'itemIds' in entry;

/** Kits cut down to the pieces that may be chosen, then single items. */
function useEntries(
  query: string,
  filter: (item: Item) => boolean,
  withoutKits = false,
): (Item | Kit)[] {
  const records = useSelect(selectItems);
  const items = useItemSearch(query, filter);
  const kits = useKitSearch(query);
  return useMemo(() => {
    if (withoutKits) return items;
    const allowed = (id: string): boolean => {
      const item = records.get(id);
      return !!item && filter(item);
    };
    const narrowed = kits.map(kit => ({
      ...kit,
      itemIds: kit.itemIds.filter(allowed),
    }));
    return [...narrowed.filter(kit => kit.itemIds.length), ...items];
  }, [records, items, kits, filter, withoutKits]);
}

function OpenGearPicker({
  title,
  value,
  onChange,
  describe,
  filter = isInService,
  withoutKits,
  onClose,
}: GearPickerModalProps): ReactElement {
  const [query, setQuery] = useState('');
  const [draft, setDraft] = useState([...value]);
  const [scanning, setScanning] = useState(false);
  const entries = useEntries(query, filter, withoutKits);
  const chosen = new Set(draft);

  function renderRow(entry: Item | Kit): ReactElement {
    const ids = isKit(entry) ? entry.itemIds : [entry.id];
    const selected = ids.every(id => chosen.has(id));
    const box = {
      selection: 'checkbox',
      selected,
      onPress: () =>
        setDraft(
          selected
            ? draft.filter(id => !ids.includes(id))
            : unique([...draft, ...ids]),
        ),
    } as const;
    return isKit(entry) ? (
      <Row {...box} title={entry.name} subtitle={countOf(ids.length, 'item')} />
    ) : (
      <ChoiceRow {...box} itemId={entry.id} describe={describe} />
    );
  }

  function finish(): void {
    onChange(draft);
    onClose();
  }

  return (
    <ModalWindow label={title} onClose={onClose}>
      <ModalBar
        title={draft.length ? `${countOf(draft.length, 'item')} chosen` : title}
        cancel={{ label: 'Cancel', onPress: onClose }}
        confirm={{ label: 'Done', onPress: finish }}
      />
      <Inline padded>
        <Stack grow>
          <SearchField
            label="Search gear"
            value={query}
            onChangeText={setQuery}
          />
        </Stack>
        <Button
          variant="tinted"
          icon="qrcode-scan"
          label="Scan"
          onPress={() => setScanning(true)}
        />
      </Inline>
      <GroupedList
        data={entries}
        keyOf={entry => entry.id}
        sectionOf={
          withoutKits ? undefined : entry => (isKit(entry) ? 'Kits' : 'Items')
        }
        renderRow={renderRow}
        empty={
          query ? (
            <EmptyState
              title="Nothing matches"
              message="Try a name, a tag or a serial number."
            />
          ) : (
            <EmptyState
              title="No gear to choose"
              message="Items are added on the Gear tab."
            />
          )
        }
      />
      {scanning && (
        <ScanToChoose
          value={draft}
          onChange={setDraft}
          describe={describe}
          filter={filter}
          onClose={() => setScanning(false)}
        />
      )}
    </ModalWindow>
  );
}
