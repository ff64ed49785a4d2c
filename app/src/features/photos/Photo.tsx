import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@app/components';
import { radius, useTheme } from '@app/theme';

import { usePicture } from './usePicture';

interface Props {
  /** A path on the server, such as `/media/KEY?size=thumb`. */
  url: string;
  size?: number;
}

/** A square picture that only a signed-in member may fetch. The text beside it carries the name. */
export function Photo({ url, size = 40 }: Props): ReactElement {
  const { colors } = useTheme();
  const { uri } = usePicture(url);
  const shape = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[styles.frame, shape, { backgroundColor: colors.well }]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={shape} />
      ) : (
        <Icon name="image" tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radius.card,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
