import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@app/theme';

import { layout } from '../basics/layout';
import { SearchField } from '../controls/SearchField';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { GroupedList } from '../lists/GroupedList';
import { ActionRow, Row } from '../lists/Row';
import { Section } from '../lists/Section';
import { ModalBar } from '../pages/ModalBar';
import { ModalWindow } from '../pages/ModalWindow';

export interface PickerOption {
  id: string;
  title: string;
  subtitle?: string;
}

export interface PickerSource {
  options: readonly PickerOption[];
  /** Adds a row with this title that chooses nothing. */
  noneLabel?: string;
  /** Offers to create what was typed. The id it gives is chosen; what it throws is shown. */
  onCreate?: (text: string) => string | undefined | Promise<string | undefined>;
  emptyMessage?: string;
}

export type PickerChoice =
  | {
      multiple?: false;
      value: string | null | undefined;
      onChange: (id: string | null) => void;
    }
  | {
      multiple: true;
      value: readonly string[];
      onChange: (ids: string[]) => void;
    };

type Props = PickerSource &
  PickerChoice & { title: string; onClose: () => void };

export function PickerModal({
  visible,
  ...props
}: Props & { visible: boolean }): ReactElement | null {
  return visible ? <OpenPicker {...props} /> : null;
}

function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function matching(
  options: readonly PickerOption[],
  typed: string,
): readonly PickerOption[] {
  if (!typed) return options;
  const words = fold(typed).split(/\s+/);
  return options.filter(({ title, subtitle = '' }) => {
    const text = fold(`${title} ${subtitle}`);
    return words.every(word => text.includes(word));
  });
}

function OpenPicker(props: Props): ReactElement {
  const {
    title,
    options,
    noneLabel,
    onCreate,
    emptyMessage,
    multiple,
    onClose,
  } = props;
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(
    () => new Set([props.value ?? []].flat()),
  );
  const [creating, setCreating] = useState(false);
  const [failure, setFailure] = useState<string>();
  const typed = query.trim();
  const shown = useMemo(() => matching(options, typed), [options, typed]);
  const canCreate =
    onCreate &&
    typed !== '' &&
    !shown.some(option => fold(option.title) === fold(typed));

  function finish(ids: string[]): void {
    if (props.multiple) props.onChange(ids);
    else props.onChange(ids[0] ?? null);
    onClose();
  }

  function pick(id: string): void {
    if (!multiple) return finish([id]);
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    setChosen(next);
  }

  async function create(): Promise<void> {
    setCreating(true);
    setFailure(undefined);
    try {
      const id = await onCreate?.(typed);
      if (id) pick(id);
    } catch (thrown) {
      setFailure(
        thrown instanceof Error ? thrown.message : 'That could not be created.',
      );
    } finally {
      setCreating(false);
    }
  }

  return (
    <ModalWindow label={title} onClose={onClose}>
      <ModalBar
        title={title}
        cancel={{ label: 'Cancel', onPress: onClose }}
        confirm={
          multiple
            ? { label: 'Done', onPress: () => finish([...chosen]) }
            : undefined
        }
      />
      <View style={[layout.column, styles.top]}>
        <SearchField value={query} onChangeText={setQuery} />
        {!!failure && <Banner tone="danger" message={failure} />}
        {canCreate && (
          <Section>
            <ActionRow
              icon="plus"
              label={`Create “${typed}”`}
              disabled={creating}
              onPress={create}
            />
          </Section>
        )}
      </View>
      <GroupedList
        data={shown}
        keyOf={option => option.id}
        header={
          !!noneLabel &&
          !typed && (
            <Section>
              <Row
                title={noneLabel}
                selection="radio"
                selected={chosen.size === 0}
                onPress={() => finish([])}
              />
            </Section>
          )
        }
        renderRow={option => (
          <Row
            title={option.title}
            subtitle={option.subtitle}
            selection={multiple ? 'checkbox' : 'radio'}
            selected={chosen.has(option.id)}
            onPress={() => pick(option.id)}
          />
        )}
        empty={
          !canCreate &&
          (typed ? (
            <EmptyState
              title="No matches"
              message="Check the spelling or try fewer words."
            />
          ) : (
            <EmptyState
              title="Nothing to choose yet"
              message={
                emptyMessage ?? (onCreate && 'Type a name to create one.')
              }
            />
          ))
        }
      />
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md, paddingBottom: space.md },
});
