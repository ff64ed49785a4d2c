import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, space, useTheme } from '@app/theme';

import { layout } from '../basics/layout';
import { Text } from '../basics/Text';
import type { Action } from '../controls/Button';
import { Touchable } from '../controls/Touchable';

interface HeaderProps {
  title?: string;
  action?: Action;
}

export function SectionHeader({ title, action }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={layout.fill}>
        {!!title && (
          <Text variant="label" tone="secondary" heading={2}>
            {title}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          disabled={action.disabled}
          style={styles.action}
        >
          <Text variant="label" tone="tint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Separator(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.separator, { backgroundColor: colors.separator }]} />
  );
}

/** A line above each row. The card clips the first, and a row that draws nothing clips its own. */
function separated(children: ReactNode): ReactNode {
  return Children.map(children, child => {
    if (!isValidElement<{ children?: ReactNode }>(child)) return null;
    if (child.type === Fragment) return separated(child.props.children);
    return (
      <View style={styles.slot}>
        <Separator />
        {child}
      </View>
    );
  });
}

interface SectionProps extends HeaderProps {
  footer?: string;
  children?: ReactNode;
}

export function Section({
  title,
  action,
  footer,
  children,
}: SectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {(!!title || action) && <SectionHeader title={title} action={action} />}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <View style={styles.rows}>{separated(children)}</View>
      </View>
      {!!footer && (
        <Text variant="footnote" tone="secondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    paddingBottom: 6,
    paddingLeft: space.lg,
  },
  // A full-size target that leaves the header as low as one without it.
  action: {
    justifyContent: 'flex-end',
    marginBottom: -6,
    marginTop: -19,
    minHeight: sizes.target,
    paddingBottom: 6,
    paddingHorizontal: space.lg,
  },
  card: { borderRadius: radius.card, overflow: 'hidden' },
  rows: { marginTop: -StyleSheet.hairlineWidth },
  slot: { overflow: 'hidden' },
  separator: {
    height: StyleSheet.hairlineWidth,
    left: space.lg,
    position: 'absolute',
    right: 0,
    top: 0,
    zIndex: 1,
  },
  footer: { paddingHorizontal: space.lg, paddingTop: 6 },
});
