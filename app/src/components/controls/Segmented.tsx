import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, space, useTheme } from '@app/theme';

import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface Props<Id extends string> {
  label?: string;
  options: readonly { id: Id; title: string }[];
  value: Id;
  onChange: (id: Id) => void;
}

export function Segmented<Id extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Id>): ReactElement {
  const { colors, dark } = useTheme();
  const chosen = { backgroundColor: dark ? colors.separator : colors.card };
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.well }]}
    >
      {options.map(({ id, title }) => (
        <Touchable
          key={id}
          role="tab"
          aria-selected={id === value}
          onPress={() => onChange(id)}
          style={styles.target}
        >
          <View style={[styles.segment, id === value && chosen]}>
            <Text
              variant="label"
              tone={id === value ? 'default' : 'secondary'}
              center
            >
              {title}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control, flexDirection: 'row' },
  target: {
    borderRadius: radius.control,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    padding: 3,
  },
  segment: {
    borderRadius: radius.card,
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xs,
  },
});
