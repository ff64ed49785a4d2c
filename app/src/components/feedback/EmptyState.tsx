import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@app/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { type Action, Button } from '../controls/Button';

interface Props {
  icon?: IconName;
  title: string;
  message?: string;
  /** The first is the main one. */
  actions?: readonly Action[];
}

export function EmptyState({
  icon,
  title,
  message,
  actions = [],
}: Props): ReactElement {
  return (
    <View style={styles.empty}>
      {icon && <Icon name={icon} size={48} tone="secondary" />}
      <Text variant="title" heading={2} center>
        {title}
      </Text>
      {!!message && (
        <Text tone="secondary" center>
          {message}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'filled' : 'tinted'}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    maxWidth: 400,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    width: '100%',
  },
  actions: {
    gap: space.sm,
    marginTop: space.sm,
    maxWidth: '100%',
    minWidth: 200,
  },
});
