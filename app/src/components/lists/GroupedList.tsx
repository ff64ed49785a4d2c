import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { radius, space, useTheme } from '@app/theme';

import { layout, scrolling } from '../basics/layout';
import type { Action } from '../controls/Button';
import { SectionHeader, Separator } from './Section';

export interface GroupedListProps<Item> {
  data: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderRow: (item: Item, index: number) => ReactNode;
  /** Rows of different build are recycled apart. */
  typeOf?: (item: Item) => string;
  /** Neighbours with the same answer share a card. It is also the title, unless `sectionTitle` is given. */
  sectionOf?: (item: Item) => string;
  sectionTitle?: (first: Item) => string;
  sectionAction?: (first: Item) => Action | undefined;
  header?: ReactNode;
  listFooter?: ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
  onScroll?: ScrollViewProps['onScroll'];
}

// New rows at the top must come into view, not push the list along.
const keepScrollOffset = { disabled: true };

export function GroupedList<Item>({
  data,
  keyOf,
  renderRow,
  typeOf,
  sectionOf,
  sectionTitle = sectionOf,
  sectionAction,
  header,
  listFooter,
  empty,
  ...events
}: GroupedListProps<Item>): ReactElement {
  const { colors } = useTheme();

  function startsCard(index: number): boolean {
    const [before, item] = [data[index - 1], data[index]];
    return (
      before === undefined ||
      item === undefined ||
      sectionOf?.(before) !== sectionOf?.(item)
    );
  }

  function renderItem({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement {
    const first = startsCard(index);
    const title = first && sectionTitle?.(item);
    return (
      <View style={[layout.column, first && index > 0 && styles.nextCard]}>
        {!!title && (
          <SectionHeader title={title} action={sectionAction?.(item)} />
        )}
        <View
          style={[
            styles.cell,
            first && styles.first,
            startsCard(index + 1) && styles.last,
            { backgroundColor: colors.card },
          ]}
        >
          {!first && <Separator />}
          {renderRow(item, index)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      {...scrolling}
      {...events}
      data={data}
      keyExtractor={keyOf}
      renderItem={renderItem}
      getItemType={(item, index) =>
        typeOf?.(item) ?? (startsCard(index) ? 'first' : 'next')
      }
      maintainVisibleContentPosition={keepScrollOffset}
      ListHeaderComponent={
        header ? (
          <View style={[layout.column, styles.header]}>{header}</View>
        ) : null
      }
      ListEmptyComponent={<View style={layout.column}>{empty}</View>}
      ListFooterComponent={
        <View style={[layout.column, styles.footer]}>{listFooter}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  nextCard: { paddingTop: space.xl },
  cell: { overflow: 'hidden' },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  header: { gap: space.lg, paddingBottom: space.lg },
  footer: { gap: space.xl, paddingVertical: space.lg },
});
