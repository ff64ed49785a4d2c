import { type ReactElement, useState } from 'react';

import { hasAllWords, searchKey, searchWords } from '@gear-tracker/domain';

import { EmptyState, ListPage, Row } from '@app/components';
import { useGo } from '@app/navigation/routes';
import { useSelect } from '@app/store';

import { selectClientsByName } from '../clientList';

export function ClientsScreen(): ReactElement {
  const go = useGo();
  const [query, setQuery] = useState('');
  const words = searchWords(query);
  const clients = useSelect(selectClientsByName).filter(
    ({ name, contactEmail }) =>
      hasAllWords(searchKey(`${name} ${contactEmail}`), words),
  );
  return (
    <ListPage
      title="Clients"
      actions={[
        {
          label: 'Add client',
          icon: 'plus',
          onPress: () => go.navigate('ClientForm'),
        },
      ]}
      search={{ label: 'Search clients', value: query, onChangeText: setQuery }}
      data={clients}
      keyOf={({ id }) => id}
      renderRow={({ id, name, contactEmail }) => (
        <Row
          title={name}
          subtitle={contactEmail}
          onPress={() => go.navigate('Client', { id })}
        />
      )}
      empty={
        <EmptyState
          icon="domain"
          title={query ? 'No client matches' : 'No clients yet'}
          message="Add the people and companies that rent your gear."
        />
      }
    />
  );
}
