import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hues } from '@app/theme';

import { Text } from './Text';

const grounds = Object.values(hues);

function initials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** A person keeps their colour wherever they appear. */
export function Avatar({
  name,
  size = 32,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const sum = [...name].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  const backgroundColor = grounds[sum % grounds.length];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant="label"
        tone="onSolid"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: 999, justifyContent: 'center' },
});
