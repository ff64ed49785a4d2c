import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone, useTheme } from '@app/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { type Action, Button, IconButton } from '../controls/Button';

const icons: Record<Tone, IconName> = {
  neutral: 'information',
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  actions?: readonly Action[];
  onDismiss?: () => void;
}

export function Banner({
  tone = 'info',
  icon = icons[tone],
  title,
  message,
  actions = [],
  onDismiss,
}: Props): ReactElement {
  const { tones } = useTheme();
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      aria-live={urgent ? 'assertive' : 'polite'}
      style={[styles.banner, { backgroundColor: tones[tone].soft }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={20} tone={tone} />
      </View>
      <View style={styles.words}>
        {!!title && <Text variant="label">{title}</Text>}
        {!!message && <Text variant="subhead">{message}</Text>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                variant="plain"
                tone={tone}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          tone={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, flexDirection: 'row' },
  icon: { paddingLeft: space.md, paddingTop: space.md },
  words: { flex: 1, gap: 2, padding: space.md },
  actions: {
    columnGap: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: -space.sm,
    marginLeft: -space.sm,
  },
});
