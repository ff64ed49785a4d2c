import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radius } from '@app/theme';

export interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Black on white in both themes, inside the quiet zone that scanners need. */
export function QrCode({
  value,
  label,
  size = 160,
}: QrCodeProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { padding: size * 0.16 }]}
    >
      <QRCode value={value} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    backgroundColor: 'white',
    borderRadius: radius.card,
  },
});
