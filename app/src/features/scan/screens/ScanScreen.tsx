import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton, useIsWide, useTheme } from '@app/components';
import type { TabProps } from '@app/navigation/routes';
import { onBackButton } from '@app/platform/backButton';
import type { CameraState } from '@app/platform/contracts';
import { position } from '@app/platform/position';
import { radius } from '@app/theme';

import { ManualSearch } from '../components/ManualSearch';
import { TrayPanel } from '../components/TrayPanel';
import { TypedCodes } from '../components/TypedCodes';
import { Viewfinder } from '../components/Viewfinder';
import { useKeyboardShown } from '../useKeyboardShown';
import { useTray } from '../useTray';
import { cameraProblems } from '../wording';

export function ScanScreen({
  route,
  navigation,
}: TabProps<'Scan'>): ReactElement {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const tray = useTray();
  const [camera, setCamera] = useState<CameraState>('starting');
  const cameraProblem = cameraProblems[camera];
  const isSearching = !!route.params?.search || !!cameraProblem;
  const compact = useKeyboardShown() && isSearching && !isWide;

  useEffect(() => (isFocused ? position.watch() : undefined), [isFocused]);

  const isSearchChosen = isFocused && !!route.params?.search;
  useEffect(
    () =>
      isSearchChosen
        ? onBackButton(() => navigation.setParams({ search: undefined }))
        : undefined,
    [isSearchChosen, navigation],
  );

  function showCamera(): void {
    setCamera('starting');
    navigation.setParams({ search: undefined });
  }

  const trayShape = isWide
    ? styles.trayBeside
    : [
        styles.trayBelow,
        compact && styles.trayCompact,
        !isSearching && styles.overCamera,
      ];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        isWide && styles.sideBySide,
        { backgroundColor: colors.page },
      ]}
    >
      {isSearching ? (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.source}>
          <ManualSearch cameraProblem={cameraProblem} onCamera={showCamera} />
        </SafeAreaView>
      ) : (
        <View style={styles.source}>
          <Viewfinder active={isFocused} onRead={tray.read} onState={setCamera}>
            <IconButton
              overlay
              icon="magnify"
              label="Search gear"
              onPress={() => navigation.setParams({ search: true })}
            />
          </Viewfinder>
        </View>
      )}
      <SafeAreaView
        role="region"
        aria-label="Tray"
        edges={isWide ? ['top', 'right', 'bottom'] : ['left', 'right']}
        style={[
          trayShape,
          { backgroundColor: colors.page, borderColor: colors.separator },
        ]}
      >
        <TrayPanel compact={compact} />
      </SafeAreaView>
      <TypedCodes
        active={isFocused}
        onRead={matches => tray.read(matches, true)}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  source: { flex: 4 },
  trayBelow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    flexBasis: 0,
    flexGrow: 5,
    minHeight: 320,
  },
  trayCompact: { flexBasis: 'auto', flexGrow: 0, minHeight: 0 },
  overCamera: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    borderTopWidth: 0,
    marginTop: -radius.dialog,
  },
  trayBeside: { borderLeftWidth: StyleSheet.hairlineWidth, width: 420 },
});
