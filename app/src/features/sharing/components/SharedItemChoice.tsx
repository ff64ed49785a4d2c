import { type ReactElement, useState } from 'react';

import {
  isBusyDuring,
  listSome,
  type SharedItem,
  type Span,
} from '@gear-tracker/domain';

import {
  ActionRow,
  Badge,
  Banner,
  Row,
  Section,
  Spinner,
  Stack,
} from '@app/components';
import { Photo } from '@app/features/photos/Photo';
import { useNow, usePages } from '@app/store';

import { describeSpan } from '../wording';

interface Props {
  shareId: string;
  span: Span;
  value: readonly string[];
  onChange: (itemIds: string[]) => void;
  error?: string;
}

// A form is not virtualized, so a long list is drawn a part at a time.
const rowsAtOnce = 50;

function availability({ busy, freeNow }: SharedItem, now: number): string {
  if (!busy.length) return freeNow ? 'Free' : 'Not free now';
  return `Busy ${listSome(
    busy.map(span => describeSpan(span, now)),
    2,
    '; ',
  )}`;
}

export function SharedItemChoice({
  shareId,
  span,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const now = useNow();
  const offered = usePages<SharedItem>(`/shares/${shareId}/items`, shareId);
  const [shown, setShown] = useState(rowsAtOnce);
  const toggle = (id: string): void =>
    onChange(
      value.includes(id) ? value.filter(other => other !== id) : [...value, id],
    );

  if (offered.loading) return <Spinner label="Loading their gear" />;
  if (offered.error)
    return (
      <Banner
        tone="danger"
        message={offered.error}
        actions={[{ label: 'Try again', onPress: offered.loadMore }]}
      />
    );
  if (!offered.data.length)
    return (
      <Banner message="They share no gear with you now. Ask them to choose some." />
    );
  return (
    <Stack gap="sm">
      {!!error && <Banner tone="danger" message={error} />}
      <Section title="Their gear">
        {offered.data.slice(0, shown).map(item => (
          <Row
            key={item.id}
            title={item.name}
            subtitle={availability(item, now)}
            leading={
              item.photoKeys[0] && (
                <Photo
                  url={`/shares/${shareId}/media/${item.photoKeys[0]}?size=thumb`}
                />
              )
            }
            badges={
              isBusyDuring(item, span) && (
                <Badge tone="warning" label="Busy on your dates" />
              )
            }
            selection="checkbox"
            selected={value.includes(item.id)}
            onPress={() => toggle(item.id)}
          />
        ))}
        {offered.data.length > shown && (
          <ActionRow
            label="Show more"
            onPress={() => setShown(shown + rowsAtOnce)}
          />
        )}
      </Section>
    </Stack>
  );
}
