import type { ReactElement } from 'react';

import { formatMoney, type Item } from '@gear-tracker/domain';

import { Row, Section } from '@app/components';
import { capitalized, formatDay } from '@app/features/common/time';
import { useNow, useSelect } from '@app/store';

import { ownershipLabels } from '../options';

/** The fields that are filled in. */
export function ItemFacts({ item }: { item: Item }): ReactElement {
  const now = useNow();
  const location = useSelect(state =>
    state.records.locations.get(item.locationId ?? ''),
  );
  const facts = {
    Location: location?.name,
    'Serial number': item.serial,
    Brand: item.brand,
    Model: item.model,
    Category: item.category,
    Condition: capitalized(item.condition),
    Value: item.value && formatMoney(item.value, item.currency),
    Ownership: ownershipLabels[item.ownership],
    'Return date':
      item.rentalReturnDate &&
      capitalized(formatDay(item.rentalReturnDate, now)),
  };
  return (
    <Section title="Details">
      {Object.entries(facts).map(
        ([title, value]) =>
          !!value && <Row key={title} title={title} value={value} />,
      )}
    </Section>
  );
}
