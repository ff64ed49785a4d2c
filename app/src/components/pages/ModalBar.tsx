import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@app/theme';

import { layout } from '../basics/layout';
import { Text } from '../basics/Text';
import { type Action, Button } from '../controls/Button';

interface Props {
  title: string;
  cancel?: Action;
  confirm?: Action & { busy?: boolean };
}

export function ModalBar({ title, cancel, confirm }: Props): ReactElement {
  return (
    <View style={[layout.column, styles.bar]}>
      <View style={styles.side}>
        {cancel && <Button variant="plain" tone="neutral" {...cancel} />}
      </View>
      <Text
        variant="headline"
        heading={1}
        center
        numberOfLines={2}
        style={layout.fill}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>
        {confirm && <Button variant="plain" {...confirm} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
  },
  side: { alignItems: 'flex-start', maxWidth: '40%', minWidth: 72 },
  end: { alignItems: 'flex-end' },
});
