import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { space } from '@app/theme';

import { layout, scrolling } from '../basics/layout';
import { GroupedList, type GroupedListProps } from '../lists/GroupedList';
import { Frame } from './Frame';
import { LargeTitle, PageBar, type PageHeaderProps } from './PageHeader';

const largeTitleHeight = 36;

function useScrolledPastTitle(): [boolean, ScrollViewProps['onScroll']] {
  const [scrolled, setScrolled] = useState(false);
  return [
    scrolled,
    event => setScrolled(event.nativeEvent.contentOffset.y > largeTitleHeight),
  ];
}

/** Gives its children the page margins and the gaps between them. */
export function PageBody(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...scrolling}
      {...props}
      contentContainerStyle={[layout.column, styles.body]}
    />
  );
}

interface PageProps extends PageHeaderProps {
  /** Pinned under the scrolling body. */
  footer?: ReactNode;
}

export function Page({
  children,
  footer,
  ...header
}: PageProps & { children?: ReactNode }): ReactElement {
  const [scrolled, onScroll] = useScrolledPastTitle();
  return (
    <Frame footer={footer}>
      <PageBar {...header} scrolled={scrolled} />
      <PageBody onScroll={onScroll}>
        <LargeTitle {...header} />
        {children}
      </PageBody>
    </Frame>
  );
}

export function ListPage<Item>({
  title,
  subtitle,
  root,
  onBack,
  actions,
  status,
  search,
  accessory,
  footer,
  header,
  ...list
}: PageProps & Omit<GroupedListProps<Item>, 'onScroll'>): ReactElement {
  const [scrolled, onScroll] = useScrolledPastTitle();
  return (
    <Frame footer={footer}>
      <PageBar {...{ title, root, onBack, actions, status, scrolled }} />
      <GroupedList
        {...list}
        onScroll={onScroll}
        header={
          <>
            <LargeTitle {...{ title, subtitle, search, accessory }} />
            {header}
          </>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  body: { gap: 20, paddingBottom: space.xl },
});
