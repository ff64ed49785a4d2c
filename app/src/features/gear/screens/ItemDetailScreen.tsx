import type { ReactElement } from 'react';

import { Inline, Page } from '@app/components';
import { StatusBadge, UnsyncedBadge } from '@app/features/common/badges';
import { CategoryPicture } from '@app/features/common/CategoryPicture';
import { GonePage } from '@app/features/common/GonePage';
import { LabelSection } from '@app/features/common/LabelSection';
import { OwnershipBadge } from '@app/features/common/OwnershipBadge';
import { ItemCustody } from '@app/features/custody/components/ItemCustody';
import { ItemReservations } from '@app/features/events/components/ItemReservations';
import { LatestHistory } from '@app/features/history/components/LatestHistory';
import { ItemKit } from '@app/features/kits/components/ItemKit';
import { PhotoStrip } from '@app/features/photos/PhotoStrip';
import { ShareItemAction } from '@app/features/sharing/components/ShareItemAction';
import type { ScreenProps } from '@app/navigation/routes';
import { useCan, useGear, useNow } from '@app/store';

import { ItemFacts } from '../components/ItemFacts';
import { ItemRemoval } from '../components/ItemRemoval';

export function ItemDetailScreen({
  route,
  navigation,
}: ScreenProps<'Item'>): ReactElement {
  const { id } = route.params;
  const gear = useGear(id);
  const now = useNow();
  const mayEdit = useCan('gear.edit');
  if (!gear) return <GonePage noun="item" />;
  const { item } = gear;
  return (
    <Page
      title={item.name}
      subtitle={item.assetTag}
      actions={[
        mayEdit && {
          label: 'Edit',
          onPress: () => navigation.navigate('ItemForm', { id }),
        },
      ]}
      accessory={
        <Inline wrap>
          <CategoryPicture category={item.category} />
          <StatusBadge gear={gear} now={now} />
          <OwnershipBadge item={item} now={now} />
          {gear.unsynced && <UnsyncedBadge />}
        </Inline>
      }
    >
      <PhotoStrip photoKeys={item.photoKeys} />
      <ItemCustody itemId={id} />
      <ItemReservations itemId={id} />
      <LabelSection
        payload={item.qrPayload}
        caption={item.assetTag}
        print={{ itemIds: [id] }}
      />
      <ItemFacts item={item} />
      <ItemKit item={item} />
      <ShareItemAction itemId={item.id} />
      <LatestHistory key={id} itemId={id} />
      {mayEdit && <ItemRemoval gear={gear} />}
    </Page>
  );
}
