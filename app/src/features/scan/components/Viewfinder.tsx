import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { type CodeMatch, resolveCode } from '@gear-tracker/domain';

import { IconButton, Inline } from '@app/components';
import { CodeCamera } from '@app/platform/CodeCamera';
import type { CameraState, Region } from '@app/platform/contracts';
import {
  codeLibraryOf,
  type Remembered,
  useRemembered,
  useReplica,
} from '@app/store';
import { space } from '@app/theme';

import { useHeldCodes } from '../useHeldCodes';
import { FrameGuide } from './FrameGuide';

const wholeViewSetting: Remembered<boolean> = {
  name: 'scanWholeView',
  initial: false,
};
const frame: Region = { left: 0.17, top: 0.17, width: 0.66, height: 0.66 };
const wholeView: Region = { left: 0, top: 0, width: 1, height: 1 };

interface Props {
  active: boolean;
  onRead(matches: CodeMatch[]): void;
  onState(state: CameraState): void;
  /** Buttons for the top left corner. */
  children?: ReactNode;
}

/** The live view. Codes are looked up on the device, so a read never waits for the network. */
export function Viewfinder({
  active,
  onRead,
  onState,
  children,
}: Props): ReactElement {
  const { store } = useReplica();
  const [isWhole, setWhole] = useRemembered(wholeViewSetting);
  const [torch, setTorch] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const newlySeen = useHeldCodes(active);
  const region = isWhole ? wholeView : frame;

  function readCodes(codes: string[]): void {
    const fresh = newlySeen(codes);
    if (fresh.length)
      onRead(
        fresh.map(code => resolveCode(code, codeLibraryOf(store.getState()))),
      );
  }

  return (
    <View style={styles.view}>
      <CodeCamera
        active={active}
        torch={torch}
        region={region}
        onCodes={readCodes}
        onState={(state, withTorch) => {
          setHasTorch(withTorch);
          onState(state);
        }}
      />
      <FrameGuide region={region} />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.controls}>
        <Inline>{children}</Inline>
        <Inline>
          <IconButton
            overlay
            icon={isWhole ? 'qrcode' : 'view-grid'}
            label={isWhole ? 'Scan only the frame' : 'Scan the whole view'}
            onPress={() => setWhole(!isWhole)}
          />
          {hasTorch && (
            <IconButton
              overlay
              icon={torch ? 'flashlight-off' : 'flashlight'}
              label={torch ? 'Torch off' : 'Torch on'}
              onPress={() => setTorch(!torch)}
            />
          )}
        </Inline>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: '#000000', flex: 1, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    left: 0,
    padding: space.sm,
    position: 'absolute',
    right: 0,
    top: 0,
  },
});
