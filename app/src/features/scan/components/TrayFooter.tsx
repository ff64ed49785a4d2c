import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrayLine } from '@gear-tracker/domain';

import { Button, Inline, useTheme } from '@app/components';
import { useCan } from '@app/store';
import { space } from '@app/theme';

import { useTrayConfirms } from '../useTrayConfirms';
import { DueChips, HolderChips } from './LoanChips';

export function TrayFooter({
  lines,
  compact,
}: {
  lines: readonly TrayLine[];
  compact: boolean;
}): ReactElement | null {
  const { colors } = useTheme();
  const { out, in: back, takeOver, handOver } = useTrayConfirms(lines);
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
      <Inline>
        {out && <Button large grow label={out.label} onPress={out.run} />}
        {back && (
          <Button
            large
            grow
            tone="success"
            label={back.label}
            onPress={back.run}
          />
        )}
        {takeOver && (
          <Button
            large
            grow
            tone="warning"
            label={takeOver.label}
            onPress={takeOver.run}
          />
        )}
      </Inline>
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
