import { type ReactElement, useState } from 'react';

import { dueTimeFor, toIso } from '@gear-tracker/domain';

import { DateTimeField, FormPage, Section } from '@app/components';
import type { ScreenProps } from '@app/navigation/routes';
import { selectCustody, useReplica, useSelect } from '@app/store';

import { useLoanActions } from '../useLoanActions';

export function ExtendScreen({
  route,
  navigation,
}: ScreenProps<'Extend'>): ReactElement {
  const { now } = useReplica();
  const { extendTo } = useLoanActions();
  const open = useSelect(selectCustody).checkouts;
  const checkouts = (route.params?.checkoutIds ?? []).flatMap(
    id => open.get(id) ?? [],
  );
  const [dueAt, setDueAt] = useState<string | null>(() =>
    toIso(
      Math.max(
        dueTimeFor('tomorrow', now()),
        ...checkouts.map(checkout => Date.parse(checkout.dueAt)),
      ),
    ),
  );
  const [error, setError] = useState<string>();

  async function save(): Promise<void> {
    if (!dueAt || Date.parse(dueAt) <= now())
      return setError('Choose a time in the future.');
    if (!checkouts.length)
      throw new Error('That gear has come back or changed hands since.');
    await extendTo(checkouts, Date.parse(dueAt), navigation.goBack);
  }

  return (
    <FormPage title="Extend" onSave={save}>
      <Section>
        <DateTimeField
          label="Due back"
          value={dueAt}
          onChange={setDueAt}
          error={error}
        />
      </Section>
    </FormPage>
  );
}
