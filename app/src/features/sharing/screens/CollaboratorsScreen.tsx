import { type ReactElement, useMemo } from 'react';

import {
  type BorrowRequest,
  countOf,
  listSome,
  nextBorrowSteps,
} from '@gear-tracker/domain';

import { Badge, ListPage, Row, Section, Stack } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { useNow, useSelect } from '@app/store';

import { LinkSection } from '../components/LinkSection';
import { useOwnShares } from '../useOwnShares';
import { describeSpan, describeStage, requestTitle } from '../wording';

const isOpen = (request: BorrowRequest): boolean =>
  nextBorrowSteps(request).length > 0;

const openThenLatest = (a: BorrowRequest, b: BorrowRequest): number =>
  Number(isOpen(b)) - Number(isOpen(a)) || b.start.localeCompare(a.start);

export function CollaboratorsScreen(): ReactElement {
  const go = useGo();
  const now = useNow();
  const shares = useOwnShares('active');
  const records = useSelect(state => state.records.borrowRequests);
  const requests = useMemo(
    () => [...records.values()].sort(openThenLatest),
    [records],
  );
  return (
    <ListPage
      title="Collaborators"
      header={
        <Stack gap="lg">
          {shares.length > 0 && (
            <Section>
              {shares.map(({ id, partnerName, itemIds }) => (
                <Row
                  key={id}
                  icon="domain"
                  title={partnerName ?? ''}
                  subtitle={`You share ${countOf(itemIds.length, 'item')}`}
                  onPress={() => go.navigate('Collaborator', { id })}
                />
              ))}
            </Section>
          )}
          <LinkSection />
        </Stack>
      }
      data={requests}
      keyOf={({ id }) => id}
      sectionOf={request =>
        isOpen(request) ? 'Open requests' : 'Past requests'
      }
      renderRow={request => (
        <Row
          title={`${requestTitle(request)}: ${listSome(request.itemNames, 2)}`}
          subtitle={describeSpan(request, now)}
          badges={<Badge label={describeStage(request)} />}
          onPress={() => go.navigate('BorrowRequest', { id: request.id })}
        />
      )}
    />
  );
}
