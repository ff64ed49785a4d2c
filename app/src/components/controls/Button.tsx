import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, space, type Tone, useTheme } from '@app/theme';

import { Icon, type IconName } from '../basics/Icon';
import { layout } from '../basics/layout';
import { Text, type TextTone, toneColor } from '../basics/Text';
import { Touchable } from './Touchable';

/** Something the user can do, as headers, banners, rows and empty states take it. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  /** A fuller name, where the label alone would not say what it acts on. */
  'aria-label'?: string;
}

interface ButtonProps extends Action {
  variant?: 'filled' | 'tinted' | 'plain' | 'destructive';
  tone?: Tone;
  busy?: boolean;
  large?: boolean;
  /** Shares the width of an Inline with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  tone = variant === 'destructive' ? 'danger' : 'info',
  busy,
  large,
  grow,
  disabled,
  ...rest
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { solid, soft } = theme.tones[tone];
  const grounds = {
    filled: solid,
    tinted: soft,
    destructive: soft,
    plain: 'transparent',
  };
  const ink = variant === 'filled' ? 'onSolid' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        large && styles.large,
        grow && layout.fill,
        { backgroundColor: grounds[variant] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={toneColor(theme, ink)} />
      ) : (
        icon && <Icon name={icon} size={20} tone={ink} />
      )}
      <Text
        variant="headline"
        tone={ink}
        center
        style={[layout.shrink, large && styles.largeLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  tone?: TextTone;
  /** A dark disc behind a white icon, for use over the camera or a photo. */
  overlay?: boolean;
}

export function IconButton({
  icon,
  label,
  tone = 'tint',
  overlay,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.icon, overlay && styles.overlay]}
    >
      <Icon name={icon} size={24} tone={overlay ? 'onSolid' : tone} />
    </Touchable>
  );
}

/** An icon where the action has one, else its label. */
export function ActionButton({ icon, ...action }: Action): ReactElement {
  return icon ? (
    <IconButton icon={icon} {...action} />
  ) : (
    <Button variant="plain" {...action} />
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  plain: { paddingHorizontal: space.sm },
  large: { borderRadius: radius.dialog, minHeight: 54 },
  largeLabel: { fontSize: 18, lineHeight: 24 },
  icon: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: sizes.target,
    justifyContent: 'center',
    width: sizes.target,
  },
  overlay: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
});
