import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useLinkTo } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ComponentType,
  type ReactElement,
  useCallback,
  useMemo,
} from 'react';

import { navigationTheme, TabScene, useTheme } from '@app/components';
import { WhoHasWhatScreen } from '@app/features/custody/screens/WhoHasWhatScreen';
import { GearScreen } from '@app/features/gear/screens/GearScreen';
import { HomeScreen } from '@app/features/home/screens/HomeScreen';
import { useDeviceReminders } from '@app/features/reminders';
import { ScanScreen } from '@app/features/scan/screens/ScanScreen';
import { useRefusalAlerts } from '@app/features/sync/useRefusalAlerts';

import { linking, screens } from './linking';
import { MoreScreen } from './MoreScreen';
import type { Navigation, Routes, ScreenProps, TabRoutes } from './routes';
import { Shell } from './Shell';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const ownHeaders = { headerShown: false };
const noBar = (): null => null;
const documentTitle = { formatter: (): string => 'Gear Tracker' };

function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const linkTo = useLinkTo();
  useDeviceReminders(path => linkTo(`/${path}`));
  useRefusalAlerts(
    useCallback(() => navigation.navigate('Sync'), [navigation]),
  );
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={noBar}
      screenOptions={ownHeaders}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Gear" component={GearScreen} />
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="WhoHasWhat" component={WhoHasWhatScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={documentTitle}
      theme={useMemo(() => navigationTheme(theme), [theme])}
    >
      <Stack.Navigator
        screenOptions={ownHeaders}
        layout={({ state, navigation, children }) => (
          <Shell
            state={state}
            navigation={navigation as Pick<Navigation, 'navigate' | 'dispatch'>}
          >
            {children}
          </Shell>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {screens.map(({ name, component, modal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={modal ? { presentation: 'modal' } : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
