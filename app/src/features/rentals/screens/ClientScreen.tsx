import type { ReactElement } from 'react';

import {
  type Balance,
  type Client,
  formatMoney,
  type Order,
} from '@gear-tracker/domain';

import {
  ActionRow,
  ListPage,
  Row,
  Section,
  Stack,
  useDialogs,
} from '@app/components';
import { GonePage } from '@app/features/common/GonePage';
import { useAttempt } from '@app/features/common/useAttempt';
import { useFetched, useLastSync } from '@app/features/common/useFetched';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { usePages, useSelect } from '@app/store';

import { OrderRow } from '../components/charges';
import { PagesStatus } from '../components/loading';

export function ClientScreen({ route }: ScreenProps<'Client'>): ReactElement {
  const client = useSelect(state => state.records.clients.get(route.params.id));
  return client ? (
    <ClientDetail key={client.id} client={client} />
  ) : (
    <GonePage noun="client" />
  );
}

function ClientDetail({ client }: { client: Client }): ReactElement {
  const go = useGo();
  const orders = usePages<Order>(
    `/orders?clientId=${client.id}`,
    useLastSync(),
  );
  return (
    <ListPage
      title={client.name}
      actions={[
        {
          label: 'Edit',
          onPress: () => go.navigate('ClientForm', { id: client.id }),
        },
      ]}
      header={
        <ClientFacts
          client={client}
          mayDelete={!orders.data.length && !orders.error}
        />
      }
      data={orders.data}
      keyOf={({ id }) => id}
      sectionOf={() => 'Rental history'}
      renderRow={order => <OrderRow order={order} />}
      onEndReached={orders.error ? undefined : orders.loadMore}
      listFooter={<PagesStatus pages={orders} empty="No rentals yet." />}
    />
  );
}

function ClientFacts({
  client,
  mayDelete,
}: {
  client: Client;
  mayDelete: boolean;
}): ReactElement {
  const go = useGo();
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const owed = useFetched<Balance>(`/clients/${client.id}/balance`).data?.owed;
  const facts = Object.entries({
    Email: client.contactEmail,
    Phone: client.phone,
    'Billing address': client.billingAddress,
    'Tax number': client.taxNumber,
    Notes: client.notes,
  }).filter(([, text]) => text);

  async function remove(): Promise<void> {
    if (
      !(await confirm({
        title: `Delete ${client.name}?`,
        confirmLabel: 'Delete',
        destructive: true,
      }))
    )
      return;
    await save('DELETE', `/clients/${client.id}`);
    if (go.isFocused()) go.goBack();
  }

  return (
    <Stack gap="lg">
      <Section>
        {owed && (
          <Row
            title="Owed"
            value={
              owed
                .map(({ amount, currency }) => formatMoney(amount, currency))
                .join(' + ') || 'Nothing'
            }
          />
        )}
        {facts.map(([title, text]) => (
          <Row key={title} title={title} subtitle={text} />
        ))}
        <ActionRow
          icon="plus"
          label="New order"
          onPress={() => go.navigate('OrderForm', { clientId: client.id })}
        />
        {mayDelete && (
          <ActionRow
            destructive
            icon="delete"
            label="Delete client"
            onPress={() => attempt(remove)}
          />
        )}
      </Section>
    </Stack>
  );
}
