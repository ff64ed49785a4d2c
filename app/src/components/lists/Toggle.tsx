import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { hues } from '@app/theme';

/** The picture of a switch; its row takes the touch. */
export function Toggle({ on }: { on: boolean }): ReactElement {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch value={on} color={hues.green} />
    </View>
  );
}
