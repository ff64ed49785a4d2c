import {
  CommonActions,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ItemStatus, Permission } from '@gear-tracker/domain';

import type { Hue, IconName } from '@app/components';

import type { EventsRoutes } from './params/events';
import type { ImportingRoutes } from './params/importing';
import type { IntegrationsRoutes } from './params/integrations';
import type { LibraryRoutes } from './params/library';
import type { RentalsRoutes } from './params/rentals';
import type { SharingRoutes } from './params/sharing';
import type { TeamRoutes } from './params/team';

export type TabRoutes = {
  Home: undefined;
  Gear: { status?: ItemStatus } | undefined;
  Scan: { search?: boolean } | undefined;
  WhoHasWhat: { show?: 'all' | 'mine' | 'overdue' } | undefined;
  More: undefined;
};

/** Every screen and its parameters. Each feature lists its screens in its own `feature.ts`. */
export type Routes = LibraryRoutes &
  ImportingRoutes &
  TeamRoutes &
  EventsRoutes &
  IntegrationsRoutes &
  RentalsRoutes &
  SharingRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Sync: undefined;
    /** Condition, notes and repair flag: kept in the tray, sent with a check-in, or reported alone. */
    Findings: { id: string; purpose: 'tray' | 'checkIn' | 'report' };
    Extend: { checkoutIds: string[] };
    HandOver: { itemIds: string[] };
    Item: { id: string };
    /** Without an id it adds an item. `forTray` puts the new item in the scan tray. */
    ItemForm: { id?: string; assetTag?: string; forTray?: boolean } | undefined;
    Kits: undefined;
    Kit: { id: string };
    KitForm: { id?: string } | undefined;
    Labels: { itemIds?: string[]; kitIds?: string[] } | undefined;
    ItemHistory: { id: string };
    MemberHistory: { id: string };
    Members: undefined;
    Invite: undefined;
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export interface TabProps<Name extends keyof TabRoutes> {
  route: { params?: TabRoutes[Name] };
  navigation: { setParams(params: TabRoutes[Name]): void };
}

export type ScreenEntry = {
  [Name in keyof Routes]: {
    name: Name;
    /** The deep link, after `/app/` or `geartracker://`. */
    path: string;
    component: ComponentType<ScreenProps<Name>>;
    /** A form, shown over the tabs. */
    modal?: boolean;
  };
}[keyof Routes];

export type Navigation = NativeStackNavigationProp<Routes>;

export const useGo = (): Navigation => useNavigation<Navigation>();

/** Goes to a tab from anywhere, closing the screens above the tabs. */
export function openTab<Name extends keyof TabRoutes>(
  navigation: Pick<Navigation, 'navigate'>,
  screen: Name,
  params?: TabRoutes[Name],
): void {
  navigation.navigate('Tabs', { screen, params } as Routes['Tabs'], {
    pop: true,
  });
}

/** A row of the More tab, and of the sidebar on wide screens. */
export interface MenuEntry {
  label: string;
  icon: IconName;
  hue: Hue;
  /** Rows of one group share a card. */
  group: 'Production' | 'Business' | 'Workspace';
  route: {
    [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
  }[keyof Routes];
  permission?: Permission;
}

export interface Feature {
  screens: ScreenEntry[];
  menu: MenuEntry[];
}

/** `navigate` cannot be typed for a choice among this many routes. */
export function openEntry(
  navigation: Pick<Navigation, 'dispatch'>,
  route: MenuEntry['route'],
): void {
  navigation.dispatch(CommonActions.navigate(route));
}
