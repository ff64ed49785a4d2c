import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import {
  Button,
  Inline,
  ModalBar,
  ModalWindow,
  Spinner,
  Text,
} from '@app/components';
import { photoUrl } from '@app/store';
import { space } from '@app/theme';

import { usePicture } from './usePicture';

interface Props {
  photoKeys: readonly string[];
  first: string;
  onClose(): void;
}

function Enlarged({ photoKey }: { photoKey: string }): ReactElement {
  const full = usePicture(photoUrl(photoKey));
  const small = usePicture(photoUrl(photoKey, 'thumb'));
  const uri = full.uri ?? small.uri;
  return (
    <View style={styles.stage}>
      {uri ? (
        <Image
          accessibilityLabel="Enlarged photo"
          source={{ uri }}
          resizeMode="contain"
          style={styles.picture}
        />
      ) : (
        !full.missing && <Spinner label="Loading the photo" />
      )}
      {full.missing && (
        <Text tone="secondary" center>
          The full photo shows once it has reached the server and you have a
          connection.
        </Text>
      )}
    </View>
  );
}

export function PhotoViewer({
  photoKeys,
  first,
  onClose,
}: Props): ReactElement {
  const [shown, setShown] = useState(first);
  const index = Math.max(0, photoKeys.indexOf(shown));
  const title = `Photo ${index + 1} of ${photoKeys.length}`;
  const step = (by: number): void =>
    setShown(photoKeys.at((index + by) % photoKeys.length) ?? shown);
  return (
    <ModalWindow label={title} onClose={onClose}>
      <ModalBar title={title} cancel={{ label: 'Close', onPress: onClose }} />
      <Enlarged photoKey={photoKeys[index] ?? shown} />
      {photoKeys.length > 1 && (
        <Inline padded>
          <Button
            grow
            variant="tinted"
            label="Previous"
            onPress={() => step(-1)}
          />
          <Button grow variant="tinted" label="Next" onPress={() => step(1)} />
        </Inline>
      )}
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    gap: space.md,
    justifyContent: 'center',
    padding: space.lg,
  },
  picture: { flex: 1 },
});
