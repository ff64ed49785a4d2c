import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@app/theme';

/** True inside a row being swiped: a browser ends even a drag with a click. */
export const SwipingContext = createContext(false);

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  children?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Shows a press by shading its ground, as rows do, instead of fading. */
  shade?: boolean;
}

/** The base of every control: a role, a pressed state and a disabled look. */
export function Touchable({
  role = 'button',
  style,
  shade,
  onPress,
  disabled,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const swiping = useContext(SwipingContext);
  const pressedStyle = shade
    ? { backgroundColor: colors.pressed }
    : styles.faded;

  // Browsers press only buttons with Space; checkboxes, switches and tabs need it too.
  function onKeyDown(event: { key: string; preventDefault(): void }): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && { onKeyDown })}
      role={role}
      disabled={disabled}
      onPress={onPress && (() => swiping || onPress())}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
