import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Inline, Touchable } from '@app/components';

import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

interface Props {
  photoKeys: readonly string[];
  /** For a strip that is a row of a card. */
  padded?: boolean;
  onRemove?(photoKey: string): void;
}

/** A record's photos side by side. A tap enlarges one. */
export function PhotoStrip({
  photoKeys,
  padded,
  onRemove,
}: Props): ReactElement | null {
  const [enlarged, setEnlarged] = useState<string>();
  if (!photoKeys.length) return null;
  return (
    <Inline wrap padded={padded}>
      {photoKeys.map((key, index) => (
        <View key={key}>
          <Touchable
            aria-label={`Enlarge photo ${index + 1}`}
            onPress={() => setEnlarged(key)}
          >
            <Thumbnail photoKey={key} size={onRemove ? 100 : 72} />
          </Touchable>
          {onRemove && (
            <View style={styles.remove}>
              <IconButton
                overlay
                icon="close"
                label={`Remove photo ${index + 1}`}
                onPress={() => onRemove(key)}
              />
            </View>
          )}
        </View>
      ))}
      {enlarged && (
        <PhotoViewer
          photoKeys={photoKeys}
          first={enlarged}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', right: 0, top: 0 },
});
