import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { can, type Permission, permissions } from '@gear-tracker/domain';

import { Row, Section } from '@app/components';
import { selectActor, useSelect } from '@app/store';
import { space } from '@app/theme';

import { permissionWords } from '../roles';

interface Props {
  value: readonly Permission[];
  onChange(value: Permission[]): void;
}

/** What the member lacks themselves cannot be ticked. */
export function PermissionGrid({ value, onChange }: Props): ReactElement {
  const actor = useSelect(selectActor);
  const toggle = (chosen: Permission): void =>
    onChange(
      permissions.filter(one => value.includes(one) !== (one === chosen)),
    );
  return (
    <View role="group" aria-label="Permissions" style={styles.grid}>
      {permissions.map(permission => (
        <View key={permission} style={styles.cell}>
          <Section>
            <Row
              {...permissionWords[permission]}
              selection="checkbox"
              selected={value.includes(permission)}
              disabled={!can(actor, permission)}
              onPress={() => toggle(permission)}
            />
          </Section>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexBasis: 170, flexGrow: 1, minWidth: '45%' },
});
