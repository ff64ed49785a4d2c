import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  amountSchema,
  chargedDays,
  countOf,
  currencySchema,
  DAY,
  itemTitle,
  type Order,
  readTypedAmount,
  taxPercentSchema,
  toIso,
  totalsOf,
} from '@gear-tracker/domain';

import {
  FormDateTime,
  FormPage,
  FormPicker,
  FormText,
  Row,
  Section,
} from '@app/components';
import { GearPicker } from '@app/features/common/GearPicker';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { selectItems, selectWorkspace, useNow, useSelect } from '@app/store';

import { selectClientsByName } from '../clientList';
import { TotalsSection } from '../components/charges';

const typedRateSchema = z
  .string()
  .transform((typed): string | number => readTypedAmount(typed))
  .pipe(amountSchema);

const formSchema = z.object({
  clientId: z.string('Choose a client.').min(1, 'Choose a client.'),
  start: z.string('Choose a start.'),
  end: z.string('Choose an end.'),
  lines: z
    .array(z.object({ itemId: z.string(), dayRate: typedRateSchema }))
    .min(1, 'Choose at least one item.'),
  taxRate: taxPercentSchema,
  currency: currencySchema,
});

export function OrderFormScreen({
  route,
}: ScreenProps<'OrderForm'>): ReactElement {
  const go = useGo();
  const now = useNow();
  const save = useSave();
  const items = useSelect(selectItems);
  const clients = useSelect(selectClientsByName);
  const usualCurrency = useSelect(selectWorkspace)?.currency ?? '';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      clientId: route.params?.clientId ?? '',
      start: toIso(now),
      end: toIso(now + DAY),
      lines: [],
      taxRate: '',
      currency: usualCurrency,
    },
  });
  const { control } = form;
  const chosen = useController({ control, name: 'lines' });
  const [start, end, lines, percent, currency] = useWatch({
    control,
    name: ['start', 'end', 'lines', 'taxRate', 'currency'],
  });
  const days =
    chargedDays({ start: Date.parse(start), end: Date.parse(end) }) || 1;
  const taxRate = taxPercentSchema.safeParse(percent).data ?? '0';
  const totals = totalsOf(
    lines.map(line => ({
      days,
      dayRate: typedRateSchema.safeParse(line.dayRate).data ?? '0',
    })),
    taxRate,
  );

  const choose = (itemIds: string[]): void =>
    chosen.field.onChange(
      itemIds.map(
        itemId =>
          lines.find(line => line.itemId === itemId) ?? { itemId, dayRate: '' },
      ),
    );

  const submit = submitter(form, async values => {
    const { id } = await save<Order>('POST', '/orders', values);
    go.replace('Order', { id });
  });

  return (
    <FormPage title="New order" dirty={form.formState.isDirty} onSave={submit}>
      <Section footer="An order that starts now checks its gear out. A later one holds it.">
        <FormPicker
          control={control}
          name="clientId"
          label="Client"
          options={clients.map(({ id, name }) => ({ id, title: name }))}
          emptyMessage="Add a client under Clients first."
        />
        <FormDateTime control={control} name="start" label="Start" />
        <FormDateTime control={control} name="end" label="End" />
        <Row title="Charged" value={countOf(days, 'day')} />
      </Section>
      <GearPicker
        label="Items"
        value={lines.map(({ itemId }) => itemId)}
        onChange={choose}
        error={
          chosen.fieldState.error?.message ??
          chosen.fieldState.error?.root?.message
        }
      />
      <Section title="Rates">
        {lines.map(({ itemId }, at) => {
          const item = items.get(itemId);
          return (
            <FormText
              key={`${itemId} ${at}`}
              control={control}
              name={`lines.${at}.dayRate`}
              label={`Day rate for ${item ? itemTitle(item) : 'a deleted item'}`}
              keyboard="decimal"
            />
          );
        })}
        <FormText
          control={control}
          name="taxRate"
          label="Tax (%)"
          keyboard="decimal"
        />
        <FormText
          control={control}
          name="currency"
          label="Currency"
          autoCapitalize="characters"
        />
      </Section>
      <TotalsSection
        {...totals}
        taxRate={taxRate}
        currency={currencySchema.safeParse(currency).data ?? usualCurrency}
      />
    </FormPage>
  );
}
