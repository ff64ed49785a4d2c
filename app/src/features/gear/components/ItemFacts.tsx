import type { ReactElement } from 'react';

import { formatMoney, type Item } from '@gear-tracker/domain';

import { Row, Section } from '@app/components';
import { capitalized } from '@app/features/common/time';

/** The fields that are filled in. */
export function ItemFacts({ item }: { item: Item }): ReactElement {
  const facts = {
    'Serial number': item.serial,
    Brand: item.brand,
    Model: item.model,
    Category: item.category,
    Condition: capitalized(item.condition),
    Value: item.value && formatMoney(item.value, item.currency),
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
