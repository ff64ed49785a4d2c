import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@app/components';

import { screens } from './linking';
import {
  type MenuEntry,
  type Navigation,
  openEntry,
  openTab,
  type TabRoutes,
} from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

interface Props {
  state: NavigationState;
  navigation: Pick<Navigation, 'navigate' | 'dispatch'>;
  children: ReactNode;
}

/** The tabs stand outside the stack, so Scan is one tap away from every screen but a form. */
export function Shell({
  state: { routes },
  navigation,
  children,
}: Props): ReactElement {
  const isWide = useIsWide();
  const [tabsRoute, opened] = routes;
  const tab =
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ??
    (opened ? 'More' : 'Home');
  const inForm = screens.some(
    ({ name, modal }) => modal && name === routes.at(-1)?.name,
  );
  const select = (name: keyof TabRoutes): void => openTab(navigation, name);

  function open(route: MenuEntry['route']): void {
    select('More');
    openEntry(navigation, route);
  }

  return (
    <View style={isWide ? styles.beside : styles.fill}>
      {isWide && (
        <Sidebar
          current={tab === 'More' && opened ? opened.name : tab}
          onSelect={select}
          onOpen={open}
        />
      )}
      <View role="main" style={styles.fill}>
        {/* Tells pages that the bar, not they, keeps clear of the home indicator. */}
        <BottomTabBarHeightContext value={0}>
          {children}
        </BottomTabBarHeightContext>
      </View>
      {!isWide && !inForm && <TabBar current={tab} onSelect={select} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flex: 1, flexDirection: 'row' },
});
