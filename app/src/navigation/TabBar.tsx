import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon, Text, Touchable, useTheme } from '@app/components';
import { radius, space } from '@app/theme';

import type { TabRoutes } from './routes';
import { tabs } from './tabs';

interface Props {
  current: string;
  onSelect(tab: keyof TabRoutes): void;
}

export function TabBar({ current, onSelect }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.separator },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const tone = selected ? 'tint' : 'secondary';
          const isScan = name === 'Scan';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.icon,
                  isScan && { backgroundColor: tones.info.solid },
                ]}
              >
                <Icon
                  name={icon}
                  size={isScan ? 20 : 24}
                  tone={isScan ? 'onSolid' : tone}
                />
              </View>
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: 2,
    minWidth: 'auto',
    paddingVertical: space.xs,
  },
  icon: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: 30,
    justifyContent: 'center',
    width: 52,
  },
  label: { fontSize: 10.5 },
});
