import type { ReactElement } from 'react';

import { EmptyState } from '@app/components';
import { useGo } from '@app/navigation/routes';

export function NoGearYet({ onAdd }: { onAdd?: () => void }): ReactElement {
  const go = useGo();
  return (
    <EmptyState
      icon="video"
      title="No gear yet"
      message={
        onAdd
          ? 'A name is enough. Each item gets a tag and a QR code to print.'
          : 'Gear appears here once your team adds it or gives you access to it.'
      }
      actions={
        onAdd && [
          { label: 'Add your first item', onPress: onAdd },
          {
            label: 'Import a spreadsheet',
            onPress: () => go.navigate('Import'),
          },
        ]
      }
    />
  );
}

export const NoGearFound = ({
  onShowAll,
}: {
  onShowAll: () => void;
}): ReactElement => (
  <EmptyState
    icon="magnify"
    title="Nothing matches"
    message="Try fewer words or filters. Retired gear is listed only under Retired."
    actions={[{ label: 'Show all gear', onPress: onShowAll }]}
  />
);
