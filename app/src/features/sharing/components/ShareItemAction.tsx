import type { ReactElement } from 'react';

import { Section, SwitchRow } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useSelect } from '@app/store';

import { useOwnShares } from '../useOwnShares';

/** A switch for each collaborator. Members who may not share have none on their device. */
export function ShareItemAction({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const save = useSave();
  const attempt = useAttempt();
  const shares = useOwnShares('active');
  const item = useSelect(state => state.records.items.get(itemId));
  if (!shares.length || !item || item.retired || item.ownership === 'borrowed')
    return null;
  return (
    <Section
      title="Share with"
      footer="They see its name, photos and busy times."
    >
      {shares.map(({ id, partnerName, itemIds }) => (
        <SwitchRow
          key={id}
          title={partnerName ?? ''}
          value={itemIds.includes(itemId)}
          onChange={on =>
            attempt(() =>
              save('PATCH', `/shares/${id}`, {
                [on ? 'addItemIds' : 'removeItemIds']: [itemId],
              }),
            )
          }
        />
      ))}
    </Section>
  );
}
