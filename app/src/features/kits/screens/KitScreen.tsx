import type { ReactElement } from 'react';

import { countOf, type Kit } from '@gear-tracker/domain';

import {
  ActionRow,
  Button,
  EmptyState,
  ListPage,
  Section,
  Stack,
  useDialogs,
} from '@app/components';
import { GearRow } from '@app/features/common/GearRow';
import { GonePage } from '@app/features/common/GonePage';
import { LabelSection } from '@app/features/common/LabelSection';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useTray } from '@app/features/scan/useTray';
import { openTab, type ScreenProps, useGo } from '@app/navigation/routes';
import { useCan, useSelect } from '@app/store';

import { KitBadges } from '../components/KitBadges';
import { useKitGear } from '../useKitGear';

export function KitScreen({ route }: ScreenProps<'Kit'>): ReactElement {
  const kit = useSelect(state => state.records.kits.get(route.params.id));
  return kit ? <KitDetail kit={kit} /> : <GonePage noun="kit" />;
}

function KitDetail({ kit }: { kit: Kit }): ReactElement {
  const go = useGo();
  const tray = useTray();
  const mayEdit = useCan('gear.edit');
  const pieces = useKitGear(kit);
  const isOut = pieces.some(({ checkout }) => checkout);
  const edit = (): void => go.navigate('KitForm', { id: kit.id });

  function sendToTray(): void {
    tray.add([{ kind: 'kit', id: kit.id }]);
    openTab(go, 'Scan');
  }

  return (
    <ListPage
      title={kit.name}
      actions={[mayEdit && { label: 'Edit', onPress: edit }]}
      accessory={<KitBadges pieces={pieces} />}
      header={
        pieces.length > 0 && (
          <Button
            large
            label={isOut ? 'Check in' : 'Check out'}
            tone={isOut ? 'success' : 'info'}
            onPress={sendToTray}
          />
        )
      }
      data={pieces}
      keyOf={({ item }) => item.id}
      sectionOf={() => countOf(pieces.length, 'item')}
      renderRow={({ item: { id } }) => (
        <GearRow itemId={id} onPress={() => go.push('Item', { id })} />
      )}
      empty={
        <EmptyState
          title="Nothing in this kit"
          actions={mayEdit ? [{ label: 'Add items', onPress: edit }] : []}
        />
      }
      listFooter={
        <Stack gap="lg">
          <LabelSection
            payload={kit.qrPayload}
            caption={kit.name}
            print={{ kitIds: [kit.id] }}
          />
          {mayEdit && <DeleteKit kit={kit} />}
        </Stack>
      }
    />
  );
}

function DeleteKit({ kit }: { kit: Kit }): ReactElement {
  const go = useGo();
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${kit.name}?`,
      message:
        'Its items stay in your gear, and their labels keep working. The kit’s own label stops working.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await save('DELETE', `/kits/${kit.id}`);
    if (go.isFocused()) go.goBack();
  }

  return (
    <Section>
      <ActionRow
        destructive
        icon="delete"
        label="Delete kit"
        onPress={() => attempt(remove)}
      />
    </Section>
  );
}
