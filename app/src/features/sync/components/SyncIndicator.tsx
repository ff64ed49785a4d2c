import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Icon,
  type IconName,
  Text,
  type TextTone,
  Touchable,
} from '@app/components';
import { useGo } from '@app/navigation/routes';
import { useSelect } from '@app/store';
import { sizes, space } from '@app/theme';

import { selectRefusedCount, selectWaitingCount } from '../counts';

function lookOf(
  refused: number,
  waiting: number,
  isOffline: boolean,
): [IconName, string, TextTone] {
  if (refused) return ['sync-alert', `${refused} refused`, 'danger'];
  if (isOffline)
    return [
      'cloud-off-outline',
      waiting ? `Offline · ${waiting} waiting` : 'Offline',
      'warning',
    ];
  return waiting
    ? ['cloud-upload', `Sending ${waiting}`, 'secondary']
    : ['cloud-check', 'Synced', 'secondary'];
}

/** The sync state, for a header. A `quiet` one shows only when something is amiss. */
export function SyncIndicator({
  quiet,
}: {
  quiet?: boolean;
}): ReactElement | null {
  const go = useGo();
  const refused = useSelect(selectRefusedCount);
  const isOffline = useSelect(state => state.sync.problem !== null);
  const waiting = useSelect(selectWaitingCount);
  if (quiet && !refused && !isOffline) return null;
  const [icon, label, tone] = lookOf(refused, waiting, isOffline);
  return (
    <Touchable
      aria-label={`Sync: ${label}`}
      onPress={() => go.navigate('Sync')}
      style={styles.indicator}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="footnote" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
  },
});
