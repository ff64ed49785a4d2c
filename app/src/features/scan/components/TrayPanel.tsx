import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countOf, unique } from '@gear-tracker/domain';

import { Button, Stack, Text, useDialogs } from '@app/components';
import { SyncIndicator } from '@app/features/sync/components/SyncIndicator';
import { sizes, space } from '@app/theme';

import { useLoadOut } from '../useLoadOut';
import { useTray, useTrayLines } from '../useTray';
import { EventBar } from './EventBar';
import { TrayFooter } from './TrayFooter';
import { TrayList } from './TrayList';

/** What has been scanned, and the one tap that records it. `compact` leaves room for the keyboard. */
export function TrayPanel({ compact }: { compact: boolean }): ReactElement {
  const lines = useTrayLines();
  const progress = useLoadOut(lines);
  const tray = useTray();
  const { confirm } = useDialogs();
  const count = unique(
    lines.flatMap(line => line.items.map(({ id }) => id)),
  ).length;

  async function clear(): Promise<void> {
    const question = {
      title: `Remove all ${count} items from the tray?`,
      confirmLabel: 'Remove all',
      destructive: true,
    };
    if (count <= 3 || (await confirm(question))) tray.clear();
  }

  return (
    <>
      {!compact && (
        <>
          <View style={styles.bar}>
            <Stack grow>
              <Text variant="headline" heading={1} aria-live="polite">
                {count
                  ? `${countOf(count, 'item')} in the tray`
                  : 'Ready to scan'}
              </Text>
            </Stack>
            <SyncIndicator quiet />
            {lines.length > 0 && (
              <Button variant="plain" label="Clear" onPress={clear} />
            )}
          </View>
          <EventBar progress={progress} />
          <Stack grow>
            <TrayList lines={lines} progress={progress} />
          </Stack>
        </>
      )}
      <TrayFooter lines={lines} compact={compact} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.target,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
});
