import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type CodeMatch,
  countOf,
  hasAllWords,
  type Item,
  type Kit,
  pickKey,
  resolveCode,
  searchKey,
  searchWords,
} from '@gear-tracker/domain';

import {
  EmptyState,
  GroupedList,
  IconButton,
  Inline,
  Row,
  SearchField,
  Stack,
  Text,
} from '@app/components';
import { GearRow } from '@app/features/common/GearRow';
import {
  codeLibraryOf,
  searchItems,
  selectItemIndex,
  selectKits,
  useReplica,
  useSelect,
} from '@app/store';
import { sizes, space } from '@app/theme';

import { selectTray } from '../trayState';
import { useTray } from '../useTray';

interface Props {
  /** Why the camera cannot be used, if it cannot. */
  cameraProblem?: string;
  onCamera(): void;
}

const pickOf = (found: Item | Kit): CodeMatch => ({
  kind: 'assetTag' in found ? 'item' : 'kit',
  id: found.id,
});

export function ManualSearch({ cameraProblem, onCamera }: Props): ReactElement {
  const { store } = useReplica();
  const tray = useTray();
  const [query, setQuery] = useState('');
  const index = useSelect(selectItemIndex);
  const kits = useSelect(selectKits);
  const picks = useSelect(state => selectTray(state).picks);
  const inTray = useMemo(() => new Set(picks.map(pickKey)), [picks]);
  const results = useMemo(() => {
    const words = searchWords(query);
    const items = searchItems(index, query).filter(item => !item.retired);
    return [
      ...kits.filter(kit => hasAllWords(searchKey(kit.name), words)),
      ...items,
    ];
  }, [index, kits, query]);

  /** Enter adds a whole code. Part of a name only searches. */
  function submit(text: string): void {
    if (!text.trim()) return;
    const match = resolveCode(text, codeLibraryOf(store.getState()));
    if (match.kind === 'problem' && searchItems(index, text).length) return;
    tray.read([match], true);
    setQuery('');
  }

  function renderRow(found: Item | Kit): ReactElement {
    const pick = pickOf(found);
    const selected = inTray.has(pickKey(pick));
    const choice = {
      selection: 'checkbox' as const,
      selected,
      onPress: () =>
        selected
          ? tray.remove([{ pick, items: 'assetTag' in found ? [found] : [] }])
          : tray.add([pick]),
    };
    return 'assetTag' in found ? (
      <GearRow itemId={found.id} {...choice} />
    ) : (
      <Row
        title={found.name}
        subtitle={`Kit · ${countOf(found.itemIds.length, 'item')}`}
        {...choice}
      />
    );
  }

  return (
    <Stack grow gap="xs">
      <View style={styles.top}>
        <Inline>
          <Stack grow>
            <SearchField
              label="Search gear"
              placeholder="Name, tag or serial"
              value={query}
              onChangeText={setQuery}
              onSubmit={submit}
              autoFocus={!cameraProblem}
            />
          </Stack>
          <IconButton
            icon="camera"
            label={cameraProblem ? 'Try the camera again' : 'Use the camera'}
            onPress={onCamera}
          />
        </Inline>
        {!!cameraProblem && (
          <Text role="status" variant="footnote" tone="warning">
            {cameraProblem} Search for gear instead.
          </Text>
        )}
      </View>
      <GroupedList
        data={results}
        keyOf={found => found.id}
        renderRow={renderRow}
        empty={
          <EmptyState
            title={query ? 'No matches' : 'No gear yet'}
            message={
              query
                ? 'Try fewer words, or the tag.'
                : 'Add items in the Gear tab.'
            }
          />
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: {
    alignSelf: 'center',
    gap: space.sm,
    maxWidth: sizes.readable,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    width: '100%',
  },
});
