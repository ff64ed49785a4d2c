import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Hue, sizes, space } from '@app/theme';

import { Icon, IconBadge, type IconName } from '../basics/Icon';
import { layout } from '../basics/layout';
import { Text, type TextTone } from '../basics/Text';
import { type Action, ActionButton } from '../controls/Button';
import { Touchable } from '../controls/Touchable';

export interface RowProps {
  title: string;
  titleTone?: TextTone;
  titleVariant?: 'body' | 'headline';
  subtitle?: string | null;
  subtitleTone?: TextTone;
  value?: string | null;
  valueTone?: TextTone;
  icon?: IconName;
  hue?: Hue;
  leading?: ReactNode;
  /** Not for controls: those go in `actions`. */
  trailing?: ReactNode;
  /** A wrapping line under the subtitle. */
  badges?: ReactNode;
  /** Shown by default on a row that opens something. */
  chevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  selection?: 'checkbox' | 'radio' | 'switch';
  selected?: boolean;
  /** Buttons beside the row, outside its own target. */
  actions?: readonly Action[];
  'aria-label'?: string;
}

export function Row(props: RowProps): ReactElement {
  const {
    onPress,
    onLongPress,
    disabled,
    selection,
    selected = false,
    actions,
  } = props;
  const style = [styles.row, !!actions?.length && styles.besideActions];
  const row =
    onPress || onLongPress ? (
      <Touchable
        shade
        role={selection}
        aria-label={props['aria-label']}
        aria-checked={selection && selected}
        {...{ onPress, onLongPress, disabled, style }}
      >
        <RowContent {...props} />
      </Touchable>
    ) : (
      <View style={style}>
        <RowContent {...props} />
      </View>
    );
  if (!actions?.length) return row;
  return (
    <View style={styles.withActions}>
      {row}
      {actions.map((action, index) => (
        <ActionButton key={index} {...action} />
      ))}
    </View>
  );
}

function RowContent({
  title,
  titleTone,
  titleVariant,
  subtitle,
  subtitleTone = 'secondary',
  value,
  valueTone = 'secondary',
  icon,
  hue,
  leading,
  trailing,
  badges,
  selection,
  selected,
  onPress,
  actions,
  chevron = !!onPress && !selection && !actions?.length,
}: RowProps): ReactElement {
  return (
    <>
      {selection === 'checkbox' && (
        <Icon
          name={selected ? 'check-circle' : 'checkbox-blank-circle-outline'}
          size={24}
          tone={selected ? 'tint' : 'secondary'}
        />
      )}
      {icon ? <IconBadge name={icon} hue={hue} /> : leading}
      <View style={value ? styles.wordsBesideValue : layout.fill}>
        <Text tone={titleTone} variant={titleVariant}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="subhead" tone={subtitleTone}>
            {subtitle}
          </Text>
        )}
        {!!badges && <View style={styles.badges}>{badges}</View>}
      </View>
      {!!value && (
        <Text tone={valueTone} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {selection === 'radio' && selected && <Icon name="check" tone="tint" />}
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} tone="secondary" />
        </View>
      )}
    </>
  );
}

export function ActionRow({
  label,
  icon,
  destructive,
  ...rest
}: Action & { destructive?: boolean }): ReactElement {
  const tone = destructive ? 'danger' : 'tint';
  return (
    <Row
      {...rest}
      title={label}
      titleTone={tone}
      leading={icon && <Icon name={icon} tone={tone} />}
      chevron={false}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    minHeight: sizes.row,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  besideActions: { flex: 1, paddingRight: space.xs },
  withActions: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingRight: space.sm,
  },
  wordsBesideValue: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '55%', textAlign: 'right' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xs,
  },
  chevron: { marginHorizontal: -6 },
});
