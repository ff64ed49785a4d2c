import type { ReactElement } from 'react';

import { ActionRow, Section } from '@app/components';
import type { Gear } from '@app/store';

import { useRemoval } from '../useRemoval';

/** The ways in which gear leaves the library. Borrowed gear leaves by going back to its lender. */
export function ItemRemoval({
  gear: { item, checkout },
}: {
  gear: Gear;
}): ReactElement | null {
  const remove = useRemoval(item);
  if (item.ownership === 'borrowed') return null;
  const disabled = !!checkout;
  return (
    <Section
      footer={
        disabled
          ? 'Check it in first: gear that is out cannot be removed.'
          : undefined
      }
    >
      {!item.retired &&
        (item.ownership === 'rented_in' ? (
          <ActionRow
            icon="truck"
            label="Returned to vendor"
            disabled={disabled}
            onPress={() => remove('vendor')}
          />
        ) : (
          <ActionRow
            icon="archive"
            label="Retire item"
            disabled={disabled}
            onPress={() => remove('retire')}
          />
        ))}
      <ActionRow
        destructive
        icon="delete"
        label="Delete item"
        disabled={disabled}
        onPress={() => remove('delete')}
      />
    </Section>
  );
}
