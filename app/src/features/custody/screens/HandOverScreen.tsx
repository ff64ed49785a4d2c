import { type ReactElement, useState } from 'react';

import {
  countOf,
  hasAllWords,
  searchKey,
  searchWords,
} from '@gear-tracker/domain';

import { Avatar, EmptyState, ListPage, Row } from '@app/components';
import type { ScreenProps } from '@app/navigation/routes';
import { selectCrew, selectCustody, useSelect } from '@app/store';

import { useLoanActions } from '../useLoanActions';

export function HandOverScreen({
  route,
  navigation,
}: ScreenProps<'HandOver'>): ReactElement {
  const itemIds = route.params?.itemIds ?? [];
  const [query, setQuery] = useState('');
  const { handOver } = useLoanActions();
  const custody = useSelect(selectCustody);
  const movingTo = (memberId: string): string[] =>
    itemIds.filter(id => custody.checkoutOf(id)?.holderMemberId !== memberId);
  const people = useSelect(selectCrew).filter(
    ({ id, displayName }) =>
      movingTo(id).length &&
      hasAllWords(searchKey(displayName), searchWords(query)),
  );
  return (
    <ListPage
      title="Hand over"
      subtitle={`Choose who gets ${countOf(itemIds.length, 'item')}. Due times stay as they are.`}
      search={{ label: 'Search people', value: query, onChangeText: setQuery }}
      data={people}
      keyOf={({ id }) => id}
      renderRow={member => (
        <Row
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          chevron={false}
          onPress={() =>
            handOver(movingTo(member.id), member, navigation.goBack)
          }
        />
      )}
      empty={
        <EmptyState
          title="Nobody to hand it to"
          message={
            query
              ? 'Try another name.'
              : 'Invite your crew under More, Members.'
          }
        />
      }
    />
  );
}
