import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { radius, sizes, space, useTheme } from '@app/theme';

import { Icon } from '../basics/Icon';
import { layout } from '../basics/layout';
import { Text } from '../basics/Text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

const selectedState = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function Chip({
  label,
  icon,
  selected,
  ...rest
}: Action & { selected?: boolean }): ReactElement {
  const { colors, tones } = useTheme();
  const ink = selected ? 'onSolid' : 'default';
  return (
    <Touchable
      {...rest}
      {...{ [selectedState]: selected }}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: selected ? tones.info.solid : colors.well },
        ]}
      >
        {icon && <Icon name={icon} size={16} tone={ink} />}
        <Text
          variant="label"
          tone={ink}
          numberOfLines={1}
          style={layout.shrink}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  label?: string;
  wrap?: boolean;
}

/** Scrolls sideways through the page margins, unless it wraps. */
export function ChipRow({ children, label, wrap }: ChipRowProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      style={wrap ? styles.wrap : styles.bleed}
    >
      {wrap ? (
        children
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    borderRadius: radius.pill,
    justifyContent: 'center',
    maxWidth: 280,
    minHeight: sizes.target,
    minWidth: sizes.target,
  },
  pill: {
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  wrap: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
  bleed: { marginHorizontal: -space.lg },
  strip: { gap: space.sm, paddingHorizontal: space.lg },
});
