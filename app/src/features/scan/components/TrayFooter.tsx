import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrayLine } from '@gear-tracker/domain';

import { Button, useTheme } from '@app/components';
import { useCan } from '@app/store';
import { space } from '@app/theme';

import { useTrayConfirms } from '../useTrayConfirms';
import { ConfirmButtons } from './ConfirmButtons';
import { DueChips, HolderChips } from './LoanChips';

export function TrayFooter({
  lines,
  compact,
}: {
  lines: readonly TrayLine[];
  compact: boolean;
}): ReactElement | null {
  const { colors } = useTheme();
  const confirms = useTrayConfirms(lines);
  const { out, in: back, takeOver, handOver } = confirms;
  const forOthers = useCan('checkout.any');
  // A reserved item may be free until an earlier due time, so that choice stays within reach.
  const choosesLoan =
    !!out ||
    lines.some(line =>
      line.blockers.some(({ reason }) => reason === 'reserved'),
    );
  if (!choosesLoan && !back && !takeOver) return null;
  return (
    <View style={[styles.footer, { borderColor: colors.separator }]}>
      {choosesLoan && !compact && (
        <View>
          {forOthers && <HolderChips />}
          <DueChips />
        </View>
      )}
      {handOver && (
        <Button
          variant="tinted"
          icon="swap-horizontal"
          label={handOver.label}
          onPress={handOver.run}
        />
      )}
      <ConfirmButtons confirms={confirms} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: space.xs,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
});
