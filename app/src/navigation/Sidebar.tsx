import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  Icon,
  type IconName,
  Text,
  Touchable,
  useTheme,
} from '@app/components';
import { selectWorkspace, useSelect } from '@app/store';
import { radius, sizes, space } from '@app/theme';

import type { MenuEntry, TabRoutes } from './routes';
import { tabs } from './tabs';
import { useMenu } from './useMenu';

interface LinkProps {
  role: 'tab' | 'button';
  label: string;
  icon: IconName;
  selected: boolean;
  onPress(): void;
}

function SideLink({
  role,
  label,
  icon,
  selected,
  onPress,
}: LinkProps): ReactElement {
  const { tones } = useTheme();
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      onPress={onPress}
      style={[styles.link, selected && { backgroundColor: tones.info.soft }]}
    >
      <Icon name={icon} tone={selected ? 'tint' : 'secondary'} />
      <Text tone={selected ? 'tint' : 'default'}>{label}</Text>
    </Touchable>
  );
}

interface Props {
  current: string;
  onSelect(tab: keyof TabRoutes): void;
  onOpen(route: MenuEntry['route']): void;
}

export function Sidebar({ current, onSelect, onOpen }: Props): ReactElement {
  const { colors } = useTheme();
  const name = useSelect(state => selectWorkspace(state)?.name);
  const menu = useMenu();
  return (
    <SafeAreaView
      role="navigation"
      edges={['top', 'bottom', 'left']}
      style={[
        styles.sidebar,
        { backgroundColor: colors.card, borderColor: colors.separator },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="headline" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <View role="tablist">
          {tabs.map(tab => (
            <SideLink
              key={tab.name}
              role="tab"
              label={tab.label}
              icon={tab.icon}
              selected={tab.name === current}
              onPress={() => onSelect(tab.name)}
            />
          ))}
        </View>
        <View style={[styles.menu, { borderColor: colors.separator }]}>
          {menu.map(({ route, label, icon }) => (
            <SideLink
              key={route}
              role="button"
              label={label}
              icon={icon}
              selected={route === current}
              onPress={() => onOpen(route)}
            />
          ))}
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  sidebar: { borderRightWidth: StyleSheet.hairlineWidth, width: 240 },
  content: { gap: space.md, padding: space.md },
  name: { paddingHorizontal: space.md, paddingVertical: space.sm },
  menu: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: space.md },
  link: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
  },
});
